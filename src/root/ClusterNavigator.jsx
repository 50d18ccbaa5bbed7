import { createStackNavigator } from '@react-navigation/stack';
import ResourcesFocus from '@/src/components/cluster/ResourcesFocus';
import { useFailoverToast } from '@/src/components/failover/useFailoverToast';
import { SheetHost } from '@/src/components/kit';
import { ConnectionScope } from '@/src/hooks/connections/useConnection';
import { useAwakeForBatches } from '@/src/hooks/guests/useAwakeForBatches';
import BackUpNowScreen from '@/src/screens/BackUpNowScreen';
import ConsoleScreen from '@/src/screens/ConsoleScreen';
import DashboardScreen from '@/src/screens/DashboardScreen';
import DiskScreen from '@/src/screens/DiskScreen';
import GuestScreen from '@/src/screens/GuestScreen';
import PoolScreen from '@/src/screens/PoolScreen';
import SignInScreen from '@/src/screens/SignInScreen';
import TaskScreen from '@/src/screens/TaskScreen';
import { selectConnection, useConnections } from '@/src/stores/connections';
import { useSessions } from '@/src/stores/sessions';
import GuestsSplitView from './GuestsSplitView';
import NodeTabs from './NodeTabs';
import { useStackProps } from './useStackProps';

const Stack = createStackNavigator();

const focused = ({ route, children }) => (
  <ResourcesFocus vmid={route.params.vmid}>
    <SheetHost>{children}</SheetHost>
  </ResourcesFocus>
);

/** The screens of one connection. Without a session there is only Sign-in. */
export default function ClusterNavigator({ route }) {
  const { connectionId } = route.params;
  const exists = useConnections((state) => Boolean(selectConnection(connectionId)(state)));
  const signedIn = useSessions(({ sessions }) => Boolean(sessions[connectionId]));
  const stackProps = useStackProps();
  useFailoverToast(connectionId);
  useAwakeForBatches();
  if (!exists) return null;

  return (
    <ConnectionScope value={connectionId}>
      <Stack.Navigator {...stackProps}>
        {signedIn ? (
          <>
            <Stack.Screen name="Dashboard" component={DashboardScreen} />
            <Stack.Screen name="Node" component={NodeTabs} />
            <Stack.Screen name="Guests" component={GuestsSplitView} />
            <Stack.Screen name="Guest" component={GuestScreen} layout={focused} />
            <Stack.Screen
              name="Console"
              component={ConsoleScreen}
              layout={focused}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Task" component={TaskScreen} layout={focused} />
            <Stack.Screen name="Disk" component={DiskScreen} />
            <Stack.Screen name="Pool" component={PoolScreen} />
            <Stack.Screen name="BackUpNow" component={BackUpNowScreen} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </ConnectionScope>
  );
}
