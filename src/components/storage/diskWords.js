import { isHeat } from '@/src/domain/diskHealth';
import { t, wordFor } from '@/src/strings';

export const diskTypeName = (type) => type && t(`storage.disks.types.${type}`);

export const describeDiskConcern = ({ kind, name, count }) =>
  t(`storage.smart.concerns.${kind}`, { name, count });

/** Quorate's verdict as a `label` and a `tone`. Without concerns, it is the disk's own result. */
export function healthLook({ verdict, health }, [worst]) {
  if (worst) {
    const byTone = t(`storage.disks.verdicts.${worst.tone}`);
    return { label: wordFor('storage.disks.verdicts', worst.kind, byTone), tone: worst.tone };
  }
  return verdict === 'passed'
    ? { label: health, tone: 'good' }
    : { label: t(`storage.disks.verdicts.${verdict}`), tone: 'muted' };
}

/** Every concern on a line of its own, then what to do about them. */
export function explainConcerns({ verdict, health }, concerns) {
  const [worst] = concerns;
  const caveats = { passed: 'storage.smart.stillPasses', failed: 'storage.smart.ownWords' };
  const advice = [
    wordFor('storage.smart.advice', worst.kind, t(`storage.smart.advice.${worst.tone}`)),
    caveats[verdict] && !isHeat(worst) && t(caveats[verdict], { health }),
  ];
  return [...concerns.map(describeDiskConcern), '', advice.filter(Boolean).join(' ')].join('\n');
}
