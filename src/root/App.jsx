import '@/src/strings';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { openSavedData, startLifecycle } from '@/src/actions/lifecycle';
import { Toast } from '@/src/components/kit';
import { useAppLock } from '@/src/stores/appLock';
import { useSavedData } from '@/src/stores/savedData';
import { fontFiles } from '@/src/theme/fontFiles';
import AppLock from './AppLock';
import ErrorBoundary from './ErrorBoundary';
import Providers from './Providers';
import RootNavigator from './RootNavigator';
import SystemLook from './SystemLook';

export default function App() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const dataLoaded = useSavedData(({ loaded }) => loaded);
  const lockDecided = useAppLock(({ phase }) => phase !== 'starting');
  const ready = dataLoaded && lockDecided && (fontsLoaded || Boolean(fontError));

  useEffect(() => {
    openSavedData();
    return startLifecycle();
  }, []);

  useEffect(() => {
    if (ready) hideAsync();
  }, [ready]);

  return (
    ready && (
      <Providers>
        <SystemLook />
        <AppLock>
          <ErrorBoundary>
            <RootNavigator />
            <Toast />
          </ErrorBoundary>
        </AppLock>
      </Providers>
    )
  );
}
