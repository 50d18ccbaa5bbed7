import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/src/theme';
import Card from './Card';
import Divider from './Divider';

/** A card of rows with a line between each two. For long lists, see ListBody. */
export default function RowGroup({ children, ...props }) {
  return (
    <Card style={styles.group} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { paddingVertical: space.xs, gap: 0 } });
