import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, useAnnouncement } from '@/src/components/kit';
import { CODE_LENGTH } from '@/src/domain/secondFactor';
import { mayHaveRun } from '@/src/proxmox/errors';
import { space } from '@/src/theme';
import CodeField from './CodeField';
import SubmitButton from './SubmitButton';

export default function CodeEntry({ signIn, mistake }) {
  const { t } = useTranslation();
  const [{ code, incomplete }, setEntry] = useState({ code: '' });
  const [tries, setTries] = useState(0);
  const lastTry = mistake || (mayHaveRun(signIn.error) && tries > 0 && t('signIn.code.maybeSpent'));
  const problem = incomplete ? t('signIn.code.incomplete') : !code && lastTry;
  useAnnouncement(problem);

  async function submit() {
    if (!signIn.ready) return;
    if (code.length < CODE_LENGTH) {
      setEntry({ code, incomplete: true });
      return;
    }
    await signIn.submitFactor({ factor: 'code', value: code });
    // A code counts once, and each repeat is a step towards a lockout: the boxes start empty.
    setEntry({ code: '' });
    setTries(tries + 1);
  }

  return (
    <>
      <CodeField
        key={tries}
        filled={code.length}
        invalid={Boolean(problem)}
        onChange={(next) => setEntry({ code: next })}
        onSubmit={submit}
      />
      {problem ? (
        <Text role="alert" variant="detail" tone="danger" centered>
          {problem}
        </Text>
      ) : null}
      <SubmitButton signIn={signIn} style={styles.submit} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: space.sm } });
