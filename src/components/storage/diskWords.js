import { t } from '@/src/strings';

export const diskTypeName = (type) => type && t(`storage.disks.types.${type}`);

export const describeDiskConcern = ({ kind, name, count }) =>
  t(`storage.smart.concerns.${kind}`, { name, count });

/** A disk's own verdict as a `label`, whose `tone` is good only when nothing speaks against it. */
export function healthLook({ verdict, health }, concerns) {
  const passed = verdict === 'passed';
  return {
    label: passed ? health : t(`storage.disks.verdicts.${verdict}`),
    tone: concerns[0]?.tone ?? (passed ? 'good' : 'muted'),
  };
}

/** Every concern on a line of its own, then what to do about them. */
export function explainConcerns({ verdict, health }, concerns) {
  const lines = concerns.map(describeDiskConcern);
  const caveats = { passed: 'storage.smart.stillPasses', failed: 'storage.smart.ownWords' };
  const advice = [
    t(`storage.smart.advice.${concerns[0].tone}`),
    caveats[verdict] && t(caveats[verdict], { health }),
  ];
  return [...lines, '', advice.filter(Boolean).join(' ')].join('\n');
}
