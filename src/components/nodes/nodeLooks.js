import { t } from '@/src/strings';

export const nodeTones = { online: 'good', offline: 'danger', unknown: 'warning' };

/** "atlas, borealis", or "12 nodes". */
export const nameNodes = (names) =>
  names.length > 2 ? t('cluster.attention.nodeCount', { count: names.length }) : names.join(', ');
