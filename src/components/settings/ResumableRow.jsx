import Link04Icon from '@hugeicons/core-free-icons/Link04Icon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Divider,
  reportSave,
  Row,
  Sheet,
  SwitchRow,
  Text,
  useSheet,
} from '@/src/components/kit';
import { chooseResumable, selectResumable, useResumableShells } from '@/src/stores/resumableShells';

export default function ResumableRow({ connections }) {
  const { t } = useTranslation();
  const saved = useResumableShells();
  const isOn = (id) => selectResumable(id)(saved);
  const sheet = useSheet();
  const heading = { icon: Link04Icon, title: t('settings.resumable.label') };
  const chosen = connections.filter(({ id }) => isOn(id));
  return (
    <>
      <Row
        {...heading}
        subtitle={t('settings.resumable.on', { count: chosen.length, name: chosen[0]?.name })}
        onPress={() => sheet.show()}
      />
      <Sheet {...heading} {...sheet.props}>
        <Text tone="muted">{t('settings.resumable.explanation')}</Text>
        <View>
          {connections.map(({ id, name }) => (
            <View key={id}>
              <Divider />
              <SwitchRow
                label={name}
                value={isOn(id)}
                onChange={(wanted) => reportSave(chooseResumable(id, wanted))}
              />
            </View>
          ))}
        </View>
        <Button label={t('common.close')} variant="secondary" onPress={sheet.props.onClose} />
      </Sheet>
    </>
  );
}
