import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/src/components/kit';
import { space } from '@/src/theme';

export default function SignInCard({ title, subtitle, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="title" centered>
          {title}
        </Text>
        <Text tone="muted" centered>
          {subtitle}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, paddingTop: space.xl },
  words: { gap: space.xs, marginBottom: space.sm },
});
