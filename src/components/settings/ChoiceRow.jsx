import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { Icon, MenuSheet, Row, Text, useShouldStack, useSheet } from '@/src/components/kit';

/** Shows the chosen one of `options` (`{ value, label, subtitle }`), and opens the rest. */
export default function ChoiceRow({ icon, label, explanation, options, value, onChange }) {
  const menu = useSheet();
  const stacked = useShouldStack();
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
        {...(stacked ? { subtitle: current } : { trailing })}
        onPress={() => menu.show()}
      />
      <MenuSheet icon={icon} title={label} message={explanation} items={items} {...menu.props} />
    </>
  );
}
