import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Pill, Text } from '@/src/components/kit';
import { joinFacts } from '@/src/domain/format';
import { space } from '@/src/theme';

const SHOWN_PER_TAP = 100;

export default function GuestChips({ title, tone, guests, atFirst = 10 }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(atFirst);
  const hidden = guests.length - shown;
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text variant="detailStrong">{title}</Text>
      <View style={styles.chips}>
        {guests.slice(0, shown).map(({ vmid, name }) => (
          <Pill key={vmid} label={joinFacts(vmid, name)} tone={tone} />
        ))}
      </View>
      {hidden > 0 && (
        <Button
          label={t('nodeActions.more', { count: Math.min(hidden, SHOWN_PER_TAP) })}
          variant="plain"
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm, paddingBottom: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
