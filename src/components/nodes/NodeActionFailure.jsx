import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row } from '@/src/components/kit';
import ErrorNotice from '@/src/components/server/ErrorNotice';
import { size, space } from '@/src/theme';
import { describeOutcome } from './describeOutcome';
import { nodeActionPrivileges } from './nodeActionPrivileges';

export default function NodeActionFailure({ order, error, onDismiss }) {
  const { t } = useTranslation();
  return (
    <View>
      <Row
        title={describeOutcome(order.action, error)}
        trailing={
          <IconButton
            icon={Cancel01Icon}
            label={t('common.dismiss')}
            tone="muted"
            onPress={onDismiss}
          />
        }
        lines={0}
        style={styles.heading}
      />
      <ErrorNotice error={error} needs={nodeActionPrivileges[order.action]} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: size.target, paddingTop: 0, paddingBottom: space.xs },
});
