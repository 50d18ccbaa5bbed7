import ComputerIcon from '@hugeicons/core-free-icons/ComputerIcon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Backdrop, EmptyState } from '@/src/components/kit';
import { space } from '@/src/theme';

export default function NoGuestChosen() {
  const { t } = useTranslation();
  return (
    <Backdrop style={styles.pane}>
      <EmptyState
        icon={ComputerIcon}
        title={t('guests.detail.choose.title')}
        message={t('guests.detail.choose.message')}
      />
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  pane: { alignItems: 'center', justifyContent: 'center', padding: space.xl },
});
