import { joinFacts } from '@/src/domain/format';
import { t } from '@/src/strings';

const STAGE_BY_ENDING = {
  ok: 'ok',
  warning: 'warning',
  notSent: 'cancelled',
  cancelled: 'cancelled',
  unknown: 'unknown',
  notFound: 'unknown',
  haSilent: 'unknown',
};

/** Worst first. All but 'waiting' are also outcomes of a task. */
export const BATCH_STAGES = [
  'failed',
  'unknown',
  'warning',
  'cancelled',
  'ok',
  'running',
  'waiting',
];

export function stageOf(result) {
  if (!result) return 'waiting';
  return result.ending ? (STAGE_BY_ENDING[result.ending] ?? 'failed') : 'running';
}

export function describeBatch({ action, guests, results }) {
  const stages = guests.map(({ vmid }) => stageOf(results[vmid]));
  const counts = BATCH_STAGES.map((stage) => [
    stage,
    stages.filter((each) => each === stage).length,
  ]).filter(([, count]) => count > 0);
  const waiting = stages.includes('waiting');
  const finished = !waiting && !stages.includes('running');
  const [[worst]] = counts;
  return {
    waiting,
    finished,
    tone: finished ? ({ failed: 'danger', ok: 'good' }[worst] ?? 'warning') : 'accent',
    title: t('guests.batch.title', {
      action: t(`guests.actions.${action}.label`),
      count: guests.length,
    }),
    summary: joinFacts(
      ...counts.map(([stage, count]) => t(`guests.batch.counts.${stage}`, { count })),
    ),
  };
}
