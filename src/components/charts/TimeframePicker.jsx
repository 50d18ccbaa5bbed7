import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MenuSheet, Pill, Touchable, useSheet } from '@/src/components/kit';
import { TIMEFRAME_SECONDS } from '@/src/domain/history';
import { size } from '@/src/theme';

export default function TimeframePicker({ value, onChange }) {
  const { t } = useTranslation();
  const menu = useSheet();
  const items = Object.keys(TIMEFRAME_SECONDS).map((timeframe) => ({
    label: t(`charts.timeframes.${timeframe}`),
    chosen: timeframe === value,
    onPress: () => onChange(timeframe),
  }));
  return (
    <>
      <Touchable style={styles.target} onPress={() => menu.show()}>
        <Pill label={t(`charts.timeframes.${value}`)} trailingIcon={ArrowDown01Icon} />
      </Touchable>
      <MenuSheet {...menu.props} title={t('charts.period')} items={items} />
    </>
  );
}

const styles = StyleSheet.create({ target: { minHeight: size.target, justifyContent: 'center' } });
