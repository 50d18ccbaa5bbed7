import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/kit';

/** Sends a step of signing in. After a failure that was not a refusal, it reads Retry. */
export default function SubmitButton({ signIn: { error, busy, ready }, ...props }) {
  const { t } = useTranslation();
  const retries = error && error.kind !== 'unauthorized';
  return (
    <Button
      label={t(retries ? 'common.retry' : 'signIn.submit')}
      busy={busy}
      disabled={!ready}
      {...props}
    />
  );
}
