import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';

/** Stands in for content that is not there. Children are its buttons. */
export default function EmptyState({ icon, tone, title, message, children }) {
  return (
    <Card style={styles.card}>
      <IconTile large icon={icon} tone={tone} />
      <View style={styles.column}>
        <Text role="heading" aria-level={2} variant="heading" centered>
          {title}
        </Text>
        {message ? (
          <Text tone="muted" centered>
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.column}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: space.xl, gap: space.lg },
  column: { width: '100%', maxWidth: 360, gap: space.sm },
});
