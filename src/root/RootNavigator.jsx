import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import TerminalLayer from '@/src/components/terminal/TerminalLayer';
import AddressesScreen from '@/src/screens/AddressesScreen';
import ConnectionFormScreen from '@/src/screens/ConnectionFormScreen';
import ConnectionsScreen from '@/src/screens/ConnectionsScreen';
import KeyBarScreen from '@/src/screens/KeyBarScreen';
import LicenceScreen from '@/src/screens/LicenceScreen';
import LicencesScreen from '@/src/screens/LicencesScreen';
import PaywallScreen from '@/src/screens/PaywallScreen';
import PrivacyScreen from '@/src/screens/PrivacyScreen';
import SettingsScreen from '@/src/screens/SettingsScreen';
import SnippetFormScreen from '@/src/screens/SnippetFormScreen';
import SnippetsScreen from '@/src/screens/SnippetsScreen';
import TerminalScreen from '@/src/screens/TerminalScreen';
import { useTheme } from '@/src/theme';
import ClusterNavigator from './ClusterNavigator';
import { useStackProps } from './useStackProps';

const Stack = createStackNavigator();

// A pan from a console's left edge would otherwise swipe the whole cluster away.
const clusterOptions = ({ route }) =>
  getFocusedRouteNameFromRoute(route) === 'Console' ? { gestureEnabled: false } : {};

export default function RootNavigator() {
  const { colors, dark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.backdrop },
    }),
    [colors, dark],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <View role="main" style={styles.fill}>
        <Stack.Navigator {...useStackProps()}>
          <Stack.Screen name="Connections" component={ConnectionsScreen} />
          <Stack.Screen name="ConnectionForm" component={ConnectionFormScreen} />
          <Stack.Screen name="Addresses" component={AddressesScreen} />
          <Stack.Screen
            name="Cluster"
            component={ClusterNavigator}
            getId={({ params }) => params.connectionId}
            options={clusterOptions}
          />
          <Stack.Screen
            name="Terminal"
            component={TerminalScreen}
            options={{ animation: 'none' }}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="KeyBar" component={KeyBarScreen} />
          <Stack.Screen name="Snippets" component={SnippetsScreen} />
          <Stack.Screen name="SnippetForm" component={SnippetFormScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
          <Stack.Screen name="Licence" component={LicenceScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Navigator>
        <TerminalLayer />
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
