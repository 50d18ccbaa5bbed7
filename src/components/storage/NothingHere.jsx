import { Card, Text } from '@/src/components/kit';

/** An empty section. Most nodes have one, so it stays small and quiet. */
export default function NothingHere({ message }) {
  return (
    <Card>
      <Text tone="muted">{message}</Text>
    </Card>
  );
}
