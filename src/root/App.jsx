import '@/src/strings';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { openSavedData, startLifecycle } from '@/src/actions/lifecycle';
import { Toast } from '@/src/components/kit';
import { useSavedData } from '@/src/stores/savedData';
import { fontFiles } from '@/src/theme/fontFiles';
import ErrorBoundary from './ErrorBoundary';
import Providers from './Providers';
import RootNavigator from './RootNavigator';
import SystemLook from './SystemLook';

export default function App() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const ready = useSavedData(({ loaded }) => loaded) && (fontsLoaded || Boolean(fontError));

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
        <ErrorBoundary>
          <RootNavigator />
          <Toast />
        </ErrorBoundary>
      </Providers>
    )
  );
}
