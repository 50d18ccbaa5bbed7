import MinusSignIcon from '@hugeicons/core-free-icons/MinusSignIcon';
import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import TextFontIcon from '@hugeicons/core-free-icons/TextFontIcon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, reportSave, Row, Text } from '@/src/components/kit';
import { FONT_SIZE_RANGE, useTerminalOptions } from '@/src/stores/terminalOptions';
import { radius, space, themedStyles } from '@/src/theme';

const steps = [
  { name: 'smaller', icon: MinusSignIcon, by: -1, limit: FONT_SIZE_RANGE[0] },
  { name: 'larger', icon: PlusSignIcon, by: 1, limit: FONT_SIZE_RANGE[1] },
];

const take = ({ by, limit }) =>
  useTerminalOptions.save(({ fontSize }) => ({
    fontSize: fontSize === limit ? limit : fontSize + by,
  }));

export default function TextSizeRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontSize } = useTerminalOptions();
  return (
    <>
      <Row
        icon={TextFontIcon}
        title={t('settings.textSize.label')}
        subtitle={t('settings.textSize.value', { size: fontSize })}
        lines={0}
        trailing={steps.map((step) => (
          <IconButton
            key={step.name}
            raised
            icon={step.icon}
            label={t(`settings.textSize.${step.name}`)}
            disabled={fontSize === step.limit}
            onPress={() => reportSave(take(step))}
          />
        ))}
      />
      <View aria-hidden style={styles.sample}>
        <Text
          variant="mono"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.line, { fontSize }]}
        >
          {t('settings.textSize.sample')}
        </Text>
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sample: {
    marginBottom: space.md,
    paddingHorizontal: space.md,
    backgroundColor: colors.terminal,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.key,
  },
  line: { lineHeight: 1.5 * FONT_SIZE_RANGE[1] },
}));
