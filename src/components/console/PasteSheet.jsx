import ClipboardPasteIcon from '@hugeicons/core-free-icons/ClipboardPasteIcon';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Excerpt } from '@/src/components/kit';

const SHOWN_LINES = 8;
const SHOWN_COLUMNS = 200;

const shorten = (line) => (line.length > SHOWN_COLUMNS ? `${line.slice(0, SHOWN_COLUMNS)}…` : line);

export default function PasteSheet({ paste: { preview, deliver } }) {
  const { t } = useTranslation();
  const text = preview.subject ?? '';
  const lines = useMemo(() => text.replace(/\r?\n$/, '').split(/\r\n?|\n/), [text]);
  const more =
    lines.length > SHOWN_LINES
      ? [t('terminal.paste.more', { count: lines.length - SHOWN_LINES })]
      : [];

  return (
    <ConfirmSheet
      icon={ClipboardPasteIcon}
      tone="warning"
      title={t('terminal.paste.title', { count: lines.length })}
      message={t('terminal.paste.message', { count: lines.length })}
      confirmLabel={t('terminal.keys.paste')}
      onConfirm={() => deliver(text)}
      {...preview.props}
    >
      <Excerpt text={[...lines.slice(0, SHOWN_LINES).map(shorten), ...more].join('\n')} />
    </ConfirmSheet>
  );
}
