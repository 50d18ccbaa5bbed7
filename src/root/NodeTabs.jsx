import ComputerIcon from '@hugeicons/core-free-icons/ComputerIcon';
import DashboardSpeed01Icon from '@hugeicons/core-free-icons/DashboardSpeed01Icon';
import FolderLibraryIcon from '@hugeicons/core-free-icons/FolderLibraryIcon';
import HardDriveIcon from '@hugeicons/core-free-icons/HardDriveIcon';
import Task01Icon from '@hugeicons/core-free-icons/Task01Icon';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import ResourcesFocus from '@/src/components/cluster/ResourcesFocus';
import { TabBar } from '@/src/components/kit';
import WhileNodeAnswers from '@/src/components/nodes/WhileNodeAnswers';
import NodeBackupsScreen from '@/src/screens/NodeBackupsScreen';
import NodeGuestsScreen from '@/src/screens/NodeGuestsScreen';
import NodeStorageScreen from '@/src/screens/NodeStorageScreen';
import NodeSummaryScreen from '@/src/screens/NodeSummaryScreen';
import NodeTasksScreen from '@/src/screens/NodeTasksScreen';
import TabScene from './TabScene';

const withGuests = ({ route, children }) => (
  <TabScene>
    <ResourcesFocus guestsOn={route.params.node}>{children}</ResourcesFocus>
  </TabScene>
);

const whileNodeAnswers = ({ route, children }) => (
  <TabScene>
    <ResourcesFocus>
      <WhileNodeAnswers name={route.params.node}>{children}</WhileNodeAnswers>
    </ResourcesFocus>
  </TabScene>
);

const Tabs = createBottomTabNavigator();

const tabs = [
  {
    name: 'NodeSummary',
    label: 'summary',
    icon: DashboardSpeed01Icon,
    component: NodeSummaryScreen,
  },
  { name: 'NodeGuests', label: 'guests', icon: ComputerIcon, component: NodeGuestsScreen },
  {
    name: 'NodeStorage',
    label: 'storage',
    icon: HardDriveIcon,
    component: NodeStorageScreen,
    layout: whileNodeAnswers,
  },
  {
    name: 'NodeTasks',
    label: 'tasks',
    icon: Task01Icon,
    component: NodeTasksScreen,
    layout: whileNodeAnswers,
  },
  {
    name: 'NodeBackups',
    label: 'backups',
    icon: FolderLibraryIcon,
    component: NodeBackupsScreen,
    layout: whileNodeAnswers,
  },
];

export default function NodeTabs({ route }) {
  const { t } = useTranslation();
  const { node } = route.params;
  return (
    <Tabs.Navigator
      key={node}
      backBehavior="none"
      screenLayout={withGuests}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ label, icon, ...tab }) => (
        <Tabs.Screen
          key={tab.name}
          {...tab}
          initialParams={{ node }}
          options={{ icon, title: t(`common.tabs.${label}`) }}
        />
      ))}
    </Tabs.Navigator>
  );
}
