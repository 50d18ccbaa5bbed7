import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/src/components/kit';
import { size, space } from '@/src/theme';

/** How many guests the list shows, and a button that selects them or clears the selection. */
export default function SelectAllLine({ rows, selection }) {
  const { t } = useTranslation();
  const all = rows.every(({ vmid }) => selection.vmids.has(vmid));
  return (
    <View style={styles.line}>
      <Text live variant="detailStrong" style={styles.count}>
        {t('guests.selection.found', { count: rows.length })}
      </Text>
      <Button
        label={t(all ? 'guests.selection.none' : 'guests.selection.all')}
        variant="secondary"
        style={styles.button}
        onPress={all ? selection.clear : () => selection.add(rows)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  count: { paddingHorizontal: space.lg },
  button: { minHeight: size.target },
});
