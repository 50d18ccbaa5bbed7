import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/kit';
import { journalCommand } from '@/src/domain/guestCommands';
import { useStopWindow } from '@/src/hooks/guests/useStopWindow';
import { useFormatTime } from '@/src/hooks/server/useFormatTime';
import NodeCommandButton from './NodeCommandButton';

/** For a stopped guest whose last power task, `start`, started it. */
export default function StoppedByItselfNotice({ guest, start }) {
  const { t } = useTranslation();
  const formatTime = useFormatTime();
  const stop = useStopWindow(guest, start);
  if (!stop) return null;

  const { node } = guest;
  const time = formatTime(stop.seenAt ?? start.starttime);
  const words = (name) => t(`guests.stoppedByItself.${name}`, { node, time });
  return (
    <Notice
      tone="warning"
      title={words('title')}
      message={`${words(stop.seenAt ? 'when' : 'whenUnknown')} ${words('causes')}`}
    >
      <NodeCommandButton
        label={words('journal')}
        node={node}
        command={journalCommand(guest, stop)}
      />
    </Notice>
  );
}
