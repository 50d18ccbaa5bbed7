import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/src/proxmox/queryClient';
import { useSettings } from '@/src/stores/settings';
import { ActiveTheme, themes } from '@/src/theme';

export default function Providers({ children }) {
  const choice = useSettings((settings) => settings.theme);
  const ofPhone = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const theme = choice === 'system' ? ofPhone : themes[choice];
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ActiveTheme value={theme}>
              <StatusBar style={theme.dark ? 'light' : 'dark'} />
              {children}
            </ActiveTheme>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
