import CpuIcon from '@hugeicons/core-free-icons/CpuIcon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import LicenseIcon from '@hugeicons/core-free-icons/LicenseIcon';
import PaintBoardIcon from '@hugeicons/core-free-icons/PaintBoardIcon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import Shield01Icon from '@hugeicons/core-free-icons/Shield01Icon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import Sun03Icon from '@hugeicons/core-free-icons/Sun03Icon';
import TemperatureIcon from '@hugeicons/core-free-icons/TemperatureIcon';
import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { keyIcons } from '@/src/components/console/keyLooks';
import { reportSave, Row, SwitchRow } from '@/src/components/kit';
import { useAppLock } from '@/src/stores/appLock';
import { useConnections } from '@/src/stores/connections';
import { useSessions } from '@/src/stores/sessions';
import { SETTING_CHOICES, useSettings } from '@/src/stores/settings';
import { isLive, useShells } from '@/src/stores/shells';
import { useTerminalOptions } from '@/src/stores/terminalOptions';
import { t } from '@/src/strings';
import ChoiceRow from './ChoiceRow';
import DeleteAllRow from './DeleteAllRow';
import ResumableRow from './ResumableRow';
import SignOutRow from './SignOutRow';
import TextSizeRow from './TextSizeRow';

const NO_SCREEN_LOCK = {
  id: 'lockAfterSec',
  Control: Row,
  icon: SquareLock02Icon,
  tone: 'muted',
  title: t('settings.lockAfterSec.label'),
  subtitle: t('settings.lockAfterSec.noScreenLock'),
  lines: 0,
};

/** Settings as data: rows by group. Each row names the `Control` that draws it, and its props. */
export function usePreferenceGroups() {
  const navigation = useNavigation();
  const settings = useSettings();
  const hasScreenLock = useAppLock((lock) => lock.hasScreenLock);
  const { keepAwake } = useTerminalOptions();
  const { connections } = useConnections();
  const { sessions } = useSessions();
  const withShells = useShells()
    .shells.filter(isLive)
    .map(({ connectionId }) => connectionId);

  const choice = (id, icon) => ({
    id,
    Control: ChoiceRow,
    icon,
    label: t(`settings.${id}.label`),
    options: SETTING_CHOICES[id].map((value) => ({
      value,
      ...t(`settings.${id}.options.${value}`, { returnObjects: true }),
    })),
    value: settings[id],
    onChange: (value) => reportSave(useSettings.save({ [id]: value })),
  });

  const link = (id, icon, route) => ({
    id,
    Control: Row,
    icon,
    title: t(`settings.${id}.label`),
    onPress: () => navigation.navigate(route),
  });

  return {
    general: [
      choice('refreshSec', RefreshIcon),
      choice('tempUnit', TemperatureIcon),
      {
        id: 'autoTemperatures',
        Control: SwitchRow,
        icon: CpuIcon,
        label: t('temperature.setting.label'),
        subtitle: t('temperature.setting.purpose'),
        value: settings.autoTemperatures,
        onChange: (autoTemperatures) => reportSave(useSettings.save({ autoTemperatures })),
      },
      choice('theme', PaintBoardIcon),
      hasScreenLock
        ? {
            ...choice('lockAfterSec', SquareLock02Icon),
            explanation: t('settings.lockAfterSec.explanation', { context: Platform.OS }),
          }
        : NO_SCREEN_LOCK,
    ],
    terminal: [
      { id: 'textSize', Control: TextSizeRow },
      {
        id: 'keepAwake',
        Control: SwitchRow,
        icon: Sun03Icon,
        label: t('settings.keepAwake.label'),
        subtitle: t('settings.keepAwake.purpose'),
        value: keepAwake,
        onChange: (value) => reportSave(useTerminalOptions.save({ keepAwake: value })),
      },
      ...(connections.length > 0 ? [{ id: 'resumable', Control: ResumableRow, connections }] : []),
      link('keyBar', keyIcons.keyboard, 'KeyBar'),
      link('snippets', keyIcons.snippets, 'Snippets'),
    ],
    signedIn: connections
      .filter(({ id }) => sessions[id] || withShells.includes(id))
      .map((connection) => ({
        id: connection.id,
        Control: SignOutRow,
        connection,
        hasShells: withShells.includes(connection.id),
      })),
    about: [
      {
        id: 'version',
        Control: Row,
        icon: InformationCircleIcon,
        title: t('settings.version', { version: Constants.expoConfig?.version }),
        subtitle: t('settings.independent'),
        lines: 0,
      },
      link('privacy', Shield01Icon, 'Privacy'),
      link('licences', LicenseIcon, 'Licences'),
    ],
    data: [{ id: 'deleteAll', Control: DeleteAllRow }],
  };
}
