import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { Icon, MenuSheet, Row, Text, useSheet } from '@/src/components/kit';

/** Shows the chosen one of `options` (`{ value, label, subtitle }`), and opens the rest. */
export default function ChoiceRow({ icon, label, options, value, onChange }) {
  const menu = useSheet();
  const items = options.map(({ value: option, ...item }) => ({
    ...item,
    chosen: option === value,
    onPress: () => onChange(option),
  }));
  return (
    <>
      <Row
        icon={icon}
        title={label}
        lines={0}
        trailing={
          <>
            <Text tone="muted">{items.find(({ chosen }) => chosen).label}</Text>
            <Icon icon={ArrowRight01Icon} tone="muted" size={18} />
          </>
        }
        onPress={() => menu.show()}
      />
      <MenuSheet icon={icon} title={label} items={items} {...menu.props} />
    </>
  );
}
