import TemperatureIcon from '@hugeicons/core-free-icons/TemperatureIcon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Divider, Row, Sheet, Text } from '@/src/components/kit';
import { useNodeShell } from '@/src/hooks/terminal/useNodeShell';

/** Why a node shows no CPU temperature, and how to get one. */
export default function TemperatureSheet({ node, open, onClose }) {
  const { t } = useTranslation();
  const shell = useNodeShell(node);
  return (
    <Sheet
      open={open}
      onClose={onClose}
      icon={TemperatureIcon}
      title={t('cluster.temperature.label')}
    >
      <Text tone="muted">{t('cluster.temperature.why')}</Text>
      <View>
        <Row
          lines={0}
          title={t('cluster.temperature.snippet.title')}
          subtitle={t('cluster.temperature.snippet.message')}
        />
        <Divider />
        <Row
          lines={0}
          title={t('cluster.temperature.patch.title')}
          subtitle={t('cluster.temperature.patch.message')}
        />
      </View>
      <Button
        label={t('cluster.temperature.openTerminal')}
        disabled={shell.disabled}
        onPress={() => {
          onClose();
          shell.onPress();
        }}
      />
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
