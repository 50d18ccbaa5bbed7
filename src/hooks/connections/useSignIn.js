import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useReducer, useRef } from 'react';
import {
  offerSavedSecret,
  offerSecondFactor,
  offerToCluster,
  openSession,
  settlePassword,
} from '@/src/actions/connections/signIn';
import { hasExpired } from '@/src/actions/connections/tickets';
import { usesToken } from '@/src/domain/connection';
import { useOnline } from '@/src/hooks/server/useOnline';
import { signInFailure } from '@/src/proxmox/access';
import { getConnection, patchConnection } from '@/src/stores/connections';
import { forgetConnectionStatus, setConnectionStatus } from '@/src/stores/connectionStatuses';
import { forgetSession, useSessions } from '@/src/stores/sessions';

const AT_REST = { busy: false, typing: false, challenge: null, earned: null, error: undefined };

const merge = (state, change) => ({ ...state, ...change });

function opening({ id, hasSecret }) {
  const { reason, error } = useSessions.getState().endings[id] ?? {};
  // Signing in automatically would undo a sign-out, or loop on a 401.
  if (hasSecret && !['signedOut', 'refused'].includes(reason)) return { ...AT_REST, busy: true };
  return { ...AT_REST, error: reason === 'expired' ? signInFailure('expired') : error };
}

function stepOf(connection, { challenge, typing }) {
  if (challenge) return 'secondFactor';
  return usesToken(connection) || (connection.hasSecret && !typing) ? 'saved' : 'password';
}

/**
 * Signing in, at the step 'saved', 'password' or 'secondFactor'. It starts over whenever the screen
 * comes into view. `reportSave` takes the writes to storage that signing in does not wait for.
 */
export function useSignIn(connection, reportSave) {
  const { id } = connection;
  const [state, update] = useReducer(merge, connection, opening);
  const online = useOnline();
  const running = useRef(false);
  const lastOffer = useRef(null);
  const typed = useRef(null);

  const attempt = useCallback(
    async (offer) => {
      if (running.current) return;
      running.current = true;
      lastOffer.current = offer;
      update({ busy: true, error: undefined });
      try {
        const target = getConnection(id);
        const { challenge, credentials } = await offer(target);
        if (challenge) {
          forgetSession(id);
          setConnectionStatus(id, 'unauthorized');
          update({ busy: false, challenge: { ...challenge, issuedAt: Date.now() } });
          return;
        }
        await openSession(target, credentials);
        if (typed.current) reportSave(settlePassword(target, typed.current));
      } catch (error) {
        setConnectionStatus(id, error.kind);
        update({
          busy: false,
          error,
          ...(error.signInCause === 'passwordLost' && { typing: true }),
        });
      } finally {
        running.current = false;
      }
    },
    [id, reportSave],
  );

  useFocusEffect(
    useCallback(() => {
      if (running.current) return;
      const first = opening(getConnection(id));
      typed.current = null;
      lastOffer.current = null;
      update(first);
      if (first.busy) attempt(offerSavedSecret);
    }, [id, attempt]),
  );

  return {
    ...state,
    ready: online && !state.busy,
    step: stepOf(connection, state),
    submitSaved: () => attempt(offerSavedSecret),
    typePassword: () => update({ ...AT_REST, typing: true }),

    submitPassword: (password, remember) =>
      attempt((target) => {
        typed.current = { password, remember };
        return offerToCluster(target, password);
      }),

    submitFactor: (answer) =>
      attempt(async (target) => {
        // The server would call a right answer wrong.
        if (hasExpired(state.challenge)) {
          update({ challenge: null });
          throw signInFailure('expired');
        }
        const credentials = await offerSecondFactor(target, state.challenge, answer);
        update({ earned: credentials });
        return { credentials };
      }),

    /** A code or key works only once, so a network failure after it must not ask for another. */
    finish: () => attempt(() => ({ credentials: state.earned })),

    /** The refused handshake sent nothing, so this does not repeat a request. */
    async trustCertificate(certFingerprint) {
      await patchConnection(id, { certFingerprint });
      forgetSession(id);
      forgetConnectionStatus(id);
      update({ error: undefined });
      if (lastOffer.current) attempt(lastOffer.current);
    },
  };
}
