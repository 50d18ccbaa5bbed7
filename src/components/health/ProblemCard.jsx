import { Fragment, useState } from 'react';
import { RowGroup, useSheet } from '@/src/components/kit';
import { useToday } from '@/src/hooks/server/useFormatTime';
import { useSettings } from '@/src/stores/settings';
import AcknowledgedRow from './AcknowledgedRow';
import ProblemRow from './ProblemRow';
import ProblemSheet from './ProblemSheet';
import { usePagedRows } from './usePagedRows';

/**
 * A card of `problems`, then any other rows as children, then `notes`, then what is `acknowledged`,
 * folded away. `node` and `screen` say where it stands, if not on the Dashboard.
 * `Frame` wraps the card and not its sheet.
 */
export default function ProblemCard({
  problems,
  notes = [],
  acknowledged = [],
  node,
  screen,
  Frame = Fragment,
  children,
}) {
  const tempUnit = useSettings((settings) => settings.tempUnit);
  const sheet = useSheet();
  const [unfolded, setUnfolded] = useState(false);
  const open = usePagedRows(problems);
  const folded = usePagedRows(unfolded ? acknowledged : []);
  const view = { node, screen, tempUnit, today: useToday() };
  const toRow = (problem) => (
    <ProblemRow key={problem.id} problem={problem} view={view} onOptions={sheet.show} />
  );

  return (
    <>
      <Frame>
        <RowGroup>
          {open.rows.map(toRow)}
          {open.buttons}
          {children}
          {notes.map(toRow)}
          {acknowledged.length > 0 && (
            <AcknowledgedRow
              count={acknowledged.length}
              unfolded={unfolded}
              onPress={() => setUnfolded(!unfolded)}
            />
          )}
          {folded.rows.map(toRow)}
          {folded.buttons}
        </RowGroup>
      </Frame>
      {sheet.subject && <ProblemSheet problem={sheet.subject} view={view} {...sheet.props} />}
    </>
  );
}
