import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/kit';

// The server's counters change every 10 seconds.
const NEXT_READING_MS = 11_000;

/** A rate needs a second reading. This asks for one, however long the refresh interval is. */
export default function MeasuringNotice({ onMeasure }) {
  const { t } = useTranslation();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => onMeasure({ cancelRefetch: false }), NEXT_READING_MS);
      return () => clearTimeout(timer);
    }, [onMeasure]),
  );
  return <Notice busy message={t('guests.list.measuring')} />;
}
