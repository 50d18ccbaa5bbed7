import { Card, Text } from '@/src/components/kit';

export default function Paragraphs({ paragraphs, variant }) {
  return (
    <Card>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} variant={variant} selectable>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
