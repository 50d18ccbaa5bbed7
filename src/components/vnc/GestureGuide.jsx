import Drag01Icon from '@hugeicons/core-free-icons/Drag01Icon';
import MouseLeftClick01Icon from '@hugeicons/core-free-icons/MouseLeftClick01Icon';
import MouseRightClick01Icon from '@hugeicons/core-free-icons/MouseRightClick01Icon';
import MouseScroll01Icon from '@hugeicons/core-free-icons/MouseScroll01Icon';
import ZoomInAreaIcon from '@hugeicons/core-free-icons/ZoomInAreaIcon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Row, Sheet, Text } from '@/src/components/kit';

const gestures = {
  click: MouseLeftClick01Icon,
  rightClick: MouseRightClick01Icon,
  drag: Drag01Icon,
  scroll: MouseScroll01Icon,
  zoom: ZoomInAreaIcon,
};

export default function GestureGuide({ open, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('console.guide.title')} open={open} onClose={onClose}>
      <View>
        {Object.entries(gestures).map(([name, icon]) => (
          <Row
            key={name}
            icon={icon}
            title={t(`console.guide.${name}.title`)}
            subtitle={t(`console.guide.${name}.how`)}
            lines={0}
          />
        ))}
      </View>
      <Text variant="detail" tone="muted">
        {t('console.guide.layout')}
      </Text>
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
