import { NEARLY_FULL } from '@/src/domain/usage';

// In steps, so that a figure that wavers neither reorders rows nor ends an acknowledgement.
const STEPS = [0.95, 0.98, 0.995];

/** A problem for each subject whose `used` is above 90% of its `size`. Each subject has an `id`. */
export const nearlyFull = (kind, severity, subjects) =>
  subjects
    .filter(({ used, size }) => size > 0 && used / size > NEARLY_FULL)
    .map((subject) => {
      const fraction = subject.used / subject.size;
      const step = STEPS.filter((share) => fraction >= share).length;
      return { ...subject, kind, severity, fraction, priority: step, measures: [['full', step]] };
    });
