import { Portal } from '@gorhom/portal';
import { useContext, useEffect, useEffectEvent, useId, useState } from 'react';
import { motion } from '@/src/theme';
import { watchDismissKey } from './dismissKey';
import { CoverScreen } from './SheetHost';
import SheetPanel from './SheetPanel';

/**
 * The one dialog: `title`, an optional `icon` and `tone`, and children.
 * Children are drawn at the SheetHost, one render late, so an input's state belongs inside them.
 */
export default function Sheet({ open, onClose, ...panel }) {
  // The portal gives its children no keys, so a new sheet would get the state of one that is closing.
  const key = useId();
  const cover = useContext(CoverScreen);
  const dismiss = useEffectEvent(onClose);
  const [mounted, setMounted] = useState(open);
  if (open && !mounted) setMounted(true);
  // Each opening gets a new panel, or the previous closing animation would close it again.
  const [seen, setSeen] = useState({ open, openings: 0 });
  if (seen.open !== open) setSeen({ open, openings: seen.openings + Number(open) });

  useEffect(() => {
    if (!mounted) return undefined;
    if (!open) {
      const slideOut = setTimeout(() => setMounted(false), motion.sheet);
      return () => clearTimeout(slideOut);
    }
    const undo = [cover(), watchDismissKey(() => dismiss())];
    return () => undo.forEach((step) => step());
  }, [open, mounted, cover]);

  return (
    mounted && (
      <Portal>
        <SheetPanel key={key + seen.openings} open={open} onClose={onClose} {...panel} />
      </Portal>
    )
  );
}
