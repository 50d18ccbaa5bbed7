import { Text } from '@/src/components/kit';

export default function Command({ text }) {
  return (
    <Text variant="mono" tone="muted">
      {text}
    </Text>
  );
}
