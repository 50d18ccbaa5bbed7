import { t } from '@/src/strings';

/** "a, b and c", or "a, b and 7 more" when there are more than `most`. */
export function listNames(names, most = 3) {
  if (names.length < 2) return names.join();
  const first = names.slice(0, Math.min(names.length, most) - 1);
  const rest = names.slice(first.length);
  return rest.length > 1
    ? t('health.andMore', { first: first.join(', '), count: rest.length })
    : t('health.and', { first: first.join(', '), last: rest[0] });
}

export const listNodes = (names) =>
  names.length > 2 ? t('health.nodeCount', { count: names.length }) : listNames(names);

export const listChecks = (checks, most) =>
  listNames(
    checks.map((check) => t(`health.checks.${check}.name`)),
    most,
  );
