import FingerPrintIcon from '@hugeicons/core-free-icons/FingerPrintIcon';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Text, useSheet } from '@/src/components/kit';
import { hostAndPort } from '@/src/domain/address';
import Fingerprint from './Fingerprint';

/** Opens when `error` is an untrusted certificate that the connection may accept. */
export default function CertificatePrompt({ error, connection, onAccept }) {
  const { t } = useTranslation();
  const { subject: fingerprint, show, props } = useSheet();
  const mayAccept = error?.kind === 'certificateUntrusted' && connection.acceptSelfSigned;

  useEffect(() => {
    if (mayAccept) show(error.fingerprint);
  }, [error, mayAccept, show]);

  return (
    <ConfirmSheet
      icon={FingerPrintIcon}
      tone="warning"
      title={t('connections.certificate.ask')}
      message={t('connections.certificate.compare', { address: hostAndPort(connection) })}
      confirmLabel={t('connections.certificate.accept')}
      cancelLabel={t('connections.certificate.reject')}
      onConfirm={() => onAccept(fingerprint)}
      {...props}
    >
      <Fingerprint
        label={t('connections.certificate.sha256')}
        value={fingerprint}
        bytesPerLine={8}
      />
      <Text variant="detail" tone="muted">
        {t('connections.certificate.nothingSent')}
      </Text>
    </ConfirmSheet>
  );
}
