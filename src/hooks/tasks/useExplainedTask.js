import { taskFailureQuery } from '@/src/actions/tasks/taskFailureQuery';
import { useServerQuery } from '@/src/hooks/server/useServerQuery';

/** The task, with the `reason` and `interrupted` that its log gives once that has been read. */
export const useExplainedTask = (task) => ({
  ...task,
  ...useServerQuery(taskFailureQuery(task)).data,
});
