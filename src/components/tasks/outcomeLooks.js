import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import CancelCircleIcon from '@hugeicons/core-free-icons/CancelCircleIcon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import HelpCircleIcon from '@hugeicons/core-free-icons/HelpCircleIcon';
import Loading03Icon from '@hugeicons/core-free-icons/Loading03Icon';
import { wasCancelled } from '@/src/domain/failedTasks';
import { t } from '@/src/strings';

export const outcomeLooks = {
  running: { icon: Loading03Icon, tone: 'accent' },
  ok: { icon: CheckmarkCircle02Icon, tone: 'good' },
  warning: { icon: Alert02Icon, tone: 'warning' },
  failed: { icon: CancelCircleIcon, tone: 'danger' },
  unknown: { icon: HelpCircleIcon, tone: 'muted' },
  cancelled: { icon: CancelCircleIcon, tone: 'muted' },
};

/** How a task stands, as an `icon`, a `tone` and a `label`. */
export function describeOutcome(task) {
  const outcome = wasCancelled(task) ? 'cancelled' : task.outcome;
  return { ...outcomeLooks[outcome], label: t(`tasks.outcomes.${outcome}`) };
}
