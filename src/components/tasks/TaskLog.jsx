import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, JumpToBottom, Text } from '@/src/components/kit';
import { isRunning } from '@/src/domain/taskList';
import { cutIntoBlocks } from '@/src/domain/taskLog';
import { space, themedStyles } from '@/src/theme';
import LogBar from './LogBar';
import LogLine from './LogLine';
import { useFollowEnd } from './useFollowEnd';

const keyOf = ({ start }) => String(start);

export default function TaskLog({ task, log, earlier }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { following, listProps, goToEnd, goToIndex } = useFollowEnd();
  const problemAt = log.problem?.index;
  const blocks = useMemo(() => cutIntoBlocks(log.length, problemAt), [log.length, problemAt]);

  const renderBlock = useCallback(
    ({ item: { start, end } }) =>
      Array.from({ length: end - start }, (_, place) => (
        <LogLine
          key={place}
          number={String(start + place + 1).padStart(String(log.length).length, '\u00a0')}
          text={log.lineAt(start + place)}
        />
      )),
    [log],
  );

  return (
    <Card style={styles.card}>
      <LogBar
        log={log}
        earlier={earlier}
        onShowProblem={() => goToIndex(blocks.findIndex(({ start }) => start === problemAt))}
      />
      <FlashList
        {...listProps}
        role="region"
        aria-label={t('tasks.log.title')}
        tabIndex={0}
        data={blocks}
        keyExtractor={keyOf}
        renderItem={renderBlock}
        contentContainerStyle={styles.lines}
        ListEmptyComponent={
          <Text tone="muted" centered style={styles.empty}>
            {t(isRunning(task) ? 'tasks.log.nothingYet' : 'tasks.log.nothing')}
          </Text>
        }
      />
      {!following && <JumpToBottom onPress={goToEnd} />}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { flex: 1, padding: 0, gap: 0, overflow: 'hidden', backgroundColor: colors.terminal },
  lines: { paddingTop: space.sm, paddingBottom: space.md },
  empty: { padding: space.xl },
}));
