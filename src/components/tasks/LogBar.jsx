import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  copyText,
  IconButton,
  Pill,
  Text,
  Touchable,
  useShouldStack,
} from '@/src/components/kit';
import { formatPercent } from '@/src/domain/format';
import { size, space, themedStyles } from '@/src/theme';
import { outcomeLooks } from './outcomeLooks';

/** The first error and a copy both need the whole log, so they wait for its `earlier` lines. */
export default function LogBar({ log, earlier, onShowProblem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = useShouldStack() ? 'short' : undefined;
  const { length, missing, problem } = log;
  const whole = missing === 0;
  const stuck = earlier.isError && !earlier.isFetching;
  const progress = stuck
    ? t('tasks.log.incomplete')
    : t('tasks.log.reading', { share: formatPercent(1 - missing / length) });

  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="label" maxFontSizeMultiplier={1.4}>
          {t('tasks.log.title')}
        </Text>
        <Text live variant="detail" tone={stuck ? 'warning' : 'muted'} maxFontSizeMultiplier={1.4}>
          {whole ? t('tasks.log.lines', { count: length }) : progress}
        </Text>
      </View>
      {stuck && (
        <Button label={t('common.retry')} variant="plain" onPress={() => earlier.fetchNextPage()} />
      )}
      {whole && problem && (
        <Touchable
          aria-label={t(`tasks.log.first.${problem.outcome}`)}
          style={styles.jump}
          onPress={onShowProblem}
        >
          <Pill
            label={t(`tasks.log.first.${problem.outcome}`, { context })}
            tone={outcomeLooks[problem.outcome].tone}
          />
        </Touchable>
      )}
      <IconButton
        icon={Copy01Icon}
        label={t('tasks.log.copy')}
        disabled={!whole || length === 0}
        onPress={() => copyText(log.text())}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
  jump: { minHeight: size.target, maxWidth: '55%', justifyContent: 'center' },
}));
