import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { installServices } from '@/src/device/services';
import App from './App';

export function launch(services) {
  installServices(services);
  preventAutoHideAsync();
  registerRootComponent(App);
}
