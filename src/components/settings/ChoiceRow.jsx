import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { useWindowDimensions } from 'react-native';
import { Icon, MenuSheet, Row, Text, useSheet } from '@/src/components/kit';

// With larger text, a value beside the label would leave it no room.
const LARGE_TEXT = 1.3;

/** Shows the chosen one of `options` (`{ value, label, subtitle }`), and opens the rest. */
export default function ChoiceRow({ icon, label, options, value, onChange }) {
  const menu = useSheet();
  const { fontScale } = useWindowDimensions();
  const items = options.map(({ value: option, ...item }) => ({
    ...item,
    chosen: option === value,
    onPress: () => onChange(option),
  }));
  const { label: current } = items.find(({ chosen }) => chosen);
  const trailing = (
    <>
      <Text tone="muted">{current}</Text>
      <Icon icon={ArrowRight01Icon} tone="muted" size={18} />
    </>
  );

  return (
    <>
      <Row
        icon={icon}
        title={label}
        lines={0}
        {...(fontScale > LARGE_TEXT ? { subtitle: current } : { trailing })}
        onPress={() => menu.show()}
      />
      <MenuSheet icon={icon} title={label} items={items} {...menu.props} />
    </>
  );
}
