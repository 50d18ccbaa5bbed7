import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { saveConnection } from '@/src/actions/connections/editConnections';
import { noteSeen } from '@/src/actions/connections/lastSeen';
import { readSavedSecret } from '@/src/actions/connections/signIn';
import { apiBaseUrl, originOf } from '@/src/domain/address';
import { sameAccess, usesToken } from '@/src/domain/connection';
import {
  draftOf,
  formSchema,
  formValuesOf,
  passwordTwinOf,
  pinOf,
} from '@/src/domain/connectionForm';
import { PASTE_TARGETS, spreadPasted } from '@/src/domain/pastedFields';
import { probeServer } from '@/src/proxmox/probe';
import { getConnection, useConnections } from '@/src/stores/connections';
import { setConnectionStatus } from '@/src/stores/connectionStatuses';

const TESTED_FIELDS = ['host', 'port', 'pathPrefix', 'tokenId', 'tokenSecret'];

/** A test's outcome is shown only while these stay as they were. */
const testedPart = (values) =>
  JSON.stringify([
    apiBaseUrl(values),
    pinOf(values),
    values.acceptSelfSigned,
    usesToken(values) ? [values.tokenId, values.tokenSecret] : values.realm,
  ]);

async function probe({ connection, tokenSecret }) {
  try {
    const secret = usesToken(connection) && (tokenSecret ?? (await readSavedSecret(connection)));
    return { result: await probeServer(connection, secret) };
  } catch (error) {
    return { error };
  }
}

/**
 * The form that adds a connection, or edits `connectionId`.
 * With `twinOf`, it starts as a password connection to that connection's server.
 * `onInvalid(errors)` is called when Save is refused, before the first such field takes the focus.
 */
export function useConnectionForm({ connectionId, twinOf }, onInvalid) {
  const [subject] = useState(() => ({
    id: connectionId ?? randomUUID(),
    saved: getConnection(connectionId),
  }));
  const { id, saved } = subject;
  const others = useConnections().connections.filter((each) => each.id !== id);
  const form = useForm({
    defaultValues: formValuesOf(twinOf ? passwordTwinOf(getConnection(twinOf)) : saved),
    resolver: zodResolver(formSchema({ saved, others })),
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const values = useWatch({ control: form.control });
  const [test, setTest] = useState({});
  const [outcome, setOutcome] = useState(null);
  const [saveError, setSaveError] = useState(null);
  const splitUsername = useRef(values.username);

  function change(fields) {
    const tested = testedPart(form.getValues());
    for (const [name, value] of Object.entries(fields)) {
      if (value !== form.getValues(name)) form.setValue(name, value, { shouldDirty: true });
    }
    if (testedPart(form.getValues()) !== tested) setTest({});
    if (Object.keys(errors).length > 0) form.trigger(Object.keys(errors));
  }

  function tidy(names = PASTE_TARGETS) {
    // What is left of "jo@corp@ldap" would lose a second realm if it were split again.
    const typed = form.getValues('username');
    const isSplit = typed === splitUsername.current;
    const untidy = names.filter((name) => name !== 'username' || !isSplit);
    change(spreadPasted(form.getValues(), untidy));
    if (form.getValues('username') !== typed) splitUsername.current = form.getValues('username');
  }

  async function runTest() {
    tidy();
    if (!(await form.trigger(TESTED_FIELDS, { shouldFocus: true }))) return;
    const tested = testedPart(form.getValues());
    const draft = draftOf(form.getValues(), subject);
    setTest({ busy: true });
    const found = await probe(draft);
    if (!draft.tokenSecret && sameAccess(draft.connection, getConnection(id)))
      setConnectionStatus(id, found.error?.kind ?? 'ok');
    if (testedPart(form.getValues()) === tested) setTest(found);
  }

  const store = (valid) =>
    saveConnection(draftOf(valid, subject)).then(
      () => {
        if (test.result) noteSeen(id);
        setOutcome('saved');
      },
      (error) => {
        setSaveError(error);
        setOutcome('failed');
      },
    );

  return {
    id,
    control: form.control,
    values,
    saved,
    unsaved: isDirty && outcome !== 'saved',
    saving: isSubmitting || outcome === 'saved',
    outcome,
    saveError,
    test,
    change,
    tidy,
    runTest,

    save() {
      tidy();
      setOutcome(null);
      return form.handleSubmit(store, onInvalid)();
    },

    trustCertificate(certFingerprint) {
      change({ certFingerprint, pinOrigin: originOf(form.getValues()) });
      return runTest();
    },
  };
}
