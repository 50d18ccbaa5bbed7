import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Segments, Text, Touchable } from '@/src/components/kit';
import { KEY_CHOICES } from '@/src/console/shared/keyLayouts';
import { size, space } from '@/src/theme';
import KeyFace from './KeyFace';
import { keyIcons, keyLabel } from './keyLooks';

const GESTURES = ['tap', 'swipe'];

/** The picker has room to show an icon's name. */
const face = (name, lit) => (
  <KeyFace tap={name} lit={lit} style={styles.face}>
    {keyIcons[name] && (
      <Text variant="tiny" tone={lit ? 'onFill' : 'text'} allowFontScaling={false}>
        {keyLabel(name)}
      </Text>
    )}
  </KeyFace>
);

/** Chooses the key that a tap on `cap` sends, or the one that a swipe up sends. */
export default function KeyPicker({ cap, onChange }) {
  const { t } = useTranslation();
  const [gesture, setGesture] = useState('tap');
  const room = Math.min(useWindowDimensions().width, size.sheet) - 2 * space.xl;
  const width = Math.floor(room / Math.floor(room / size.target));
  const choose = (name) => onChange({ ...cap, [gesture]: name });

  return (
    <>
      <Segments
        label={t('terminal.keyBar.gesture')}
        options={GESTURES.map((value) => ({ value, label: t(`terminal.keyBar.${value}`) }))}
        value={gesture}
        onChange={setGesture}
      />
      {Object.entries(KEY_CHOICES).map(([group, names]) => (
        <View key={group} style={styles.group}>
          <Text variant="caption" tone="muted" style={styles.caption}>
            {t(`terminal.keyBar.groups.${group}`)}
          </Text>
          <View style={styles.keys}>
            {names.map((name) => (
              <Touchable
                key={name}
                role="radio"
                aria-label={keyLabel(name)}
                aria-checked={name === cap[gesture]}
                style={{ width: keyIcons[name] ? '50%' : width }}
                onPress={() => choose(name)}
              >
                {face(name, name === cap[gesture])}
              </Touchable>
            ))}
          </View>
        </View>
      ))}
      {cap.swipe && (
        <Button
          label={t('terminal.keyBar.removeSwipe')}
          variant="secondary"
          onPress={() => onChange({ ...cap, swipe: undefined })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', gap: 6 },
  group: { gap: space.xs },
  caption: { paddingHorizontal: space.xs },
  keys: { flexDirection: 'row', flexWrap: 'wrap' },
});
