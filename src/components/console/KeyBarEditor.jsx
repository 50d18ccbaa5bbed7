import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ConfirmSheet,
  reportSave,
  Section,
  Sheet,
  Text,
  Touchable,
  useSheet,
} from '@/src/components/kit';
import { useKeyLayout } from '@/src/hooks/console/useKeyLayout';
import { changeKey, resetKeys, useTerminalOptions } from '@/src/stores/terminalOptions';
import KeyFace from './KeyFace';
import { keyLabel } from './keyLooks';
import KeyPicker from './KeyPicker';
import KeyRows from './KeyRows';

export default function KeyBarEditor() {
  const { t } = useTranslation();
  const layout = useKeyLayout();
  const changed = useTerminalOptions(({ changedKeys }) => Object.keys(changedKeys).length > 0);
  const picker = useSheet();
  const question = useSheet();

  function save(cap) {
    picker.props.onClose();
    reportSave(changeKey(cap));
  }

  const renderCap = (cap) => (
    <Touchable aria-label={keyLabel(cap.tap)} disabled={cap.fixed} onPress={() => picker.show(cap)}>
      <KeyFace tap={cap.tap} swipe={cap.swipe} />
    </Touchable>
  );

  return (
    <>
      <Card>
        <Text variant="label">{t('terminal.keyBar.howTo')}</Text>
        <Text variant="detail" tone="muted">
          {t('terminal.keyBar.explanation')}
        </Text>
      </Card>
      {layout.map((rows, index) => {
        const title = t('terminal.keyBar.page', { page: index + 1 });
        return (
          <Section key={title} title={title}>
            <KeyRows role="group" aria-label={title} rows={rows} renderCap={renderCap} />
          </Section>
        );
      })}
      {changed && (
        <Button
          label={t('terminal.keyBar.reset')}
          variant="secondary"
          onPress={() => question.show()}
        />
      )}
      <Sheet title={t('terminal.keyBar.choose')} {...picker.props}>
        <KeyPicker cap={picker.subject} onChange={save} />
      </Sheet>
      <ConfirmSheet
        icon={RefreshIcon}
        tone="warning"
        title={t('terminal.keyBar.resetTitle')}
        message={t('terminal.keyBar.resetMessage')}
        confirmLabel={t('terminal.keyBar.reset')}
        onConfirm={() => reportSave(resetKeys())}
        {...question.props}
      />
    </>
  );
}
