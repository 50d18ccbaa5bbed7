import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { saveConnection } from '@/src/actions/connections/editConnections';
import { noteSeen } from '@/src/actions/connections/lastSeen';
import { testConnection, withHeaderValues } from '@/src/actions/connections/testConnection';
import { apiBaseUrl, originOf } from '@/src/domain/address';
import { certificateFacts, changeOf, sameAccess, usesToken } from '@/src/domain/connection';
import {
  draftOf,
  formSchema,
  formValuesOf,
  headersOf,
  passwordTwinOf,
  pinOf,
} from '@/src/domain/connectionForm';
import { PASTE_TARGETS, spreadPasted } from '@/src/domain/pastedFields';
import { spelledAsIn, splitAtRealm } from '@/src/domain/realms';
import { getConnection, useConnections } from '@/src/stores/connections';
import { setConnectionStatus } from '@/src/stores/connectionStatuses';

const TESTED_FIELDS = ['host', 'port', 'pathPrefix', 'tokenId', 'tokenSecret'];

const countAts = (text) => text.split('@').length - 1;

/** A test's outcome is shown only while these stay as they were. */
const testedPart = (values) =>
  JSON.stringify([
    apiBaseUrl(values),
    pinOf(values),
    values.acceptSelfSigned,
    values.trustedByPhone,
    headersOf(values),
    usesToken(values) && [values.tokenId, values.tokenSecret],
  ]);

/**
 * The form that adds a connection, or edits `connectionId`.
 * With `twinOf`, it starts as a password connection to that connection's server.
 * `onInvalid(errors)` is called when Save is refused, before the first such field takes the focus.
 */
export function useConnectionForm({ connectionId, twinOf }, onInvalid) {
  const [subject] = useState(() => ({
    id: connectionId ?? randomUUID(),
    saved: getConnection(connectionId),
    source: getConnection(twinOf ?? connectionId),
  }));
  const { id, saved, source } = subject;
  const others = useConnections().connections.filter((each) => each.id !== id);
  const form = useForm({
    defaultValues: formValuesOf(twinOf ? passwordTwinOf(source) : saved),
    resolver: zodResolver(formSchema({ saved, others })),
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const values = useWatch({ control: form.control });
  const [test, setTest] = useState({});
  const [outcome, setOutcome] = useState(null);
  const [saveError, setSaveError] = useState(null);
  const realms = test.result?.realms ?? [];
  // What is left of "jo@corp@ldap" would lose a second realm if it were split again. `exact` is set
  // where the user spelt out both parts, or has signed in with them.
  const lastSplit = useRef({
    username: values.username,
    realm: values.realm,
    exact: Boolean(source?.serverVersion),
  });

  function change(fields) {
    const tested = testedPart(form.getValues());
    for (const [name, value] of Object.entries(fields)) {
      if (value !== form.getValues(name)) form.setValue(name, value, { shouldDirty: true });
    }
    if (testedPart(form.getValues()) !== tested) setTest({});
    if (Object.keys(errors).length > 0) form.trigger(Object.keys(errors));
  }

  function changeNotingSplit(fields) {
    const typed = form.getValues('username');
    change(fields);
    const { username, realm } = form.getValues();
    if (username !== typed)
      lastSplit.current = { username, realm, exact: countAts(typed) > countAts(username) };
  }

  function tidy(names = PASTE_TARGETS) {
    const isSplit = form.getValues('username') === lastSplit.current.username;
    const untidy = names.filter((name) => name !== 'username' || !isSplit);
    changeNotingSplit(spreadPasted(form.getValues(), untidy, realms));

    const { username, realm } = form.getValues();
    if (realm !== lastSplit.current.realm)
      changeNotingSplit({ ...splitAtRealm(username, [{ name: realm }]) });
  }

  function matchRealms(known) {
    const { username, realm } = form.getValues();
    const isExact = lastSplit.current.exact && lastSplit.current.username === username;
    changeNotingSplit({
      realm: spelledAsIn(known, realm),
      ...(!isExact && splitAtRealm(username, known)),
    });
  }

  async function runTest() {
    tidy();
    if (!(await form.trigger(TESTED_FIELDS, { shouldFocus: true }))) return;
    const tested = testedPart(form.getValues());
    const draft = draftOf(form.getValues(), subject);
    setTest({ busy: true });
    const found = await testConnection(draft, source);
    if (!draft.tokenSecret && sameAccess(draft.connection, getConnection(id)))
      setConnectionStatus(id, found.error?.kind ?? 'ok');
    if (testedPart(form.getValues()) !== tested) return;
    setTest(found);
    matchRealms(found.result?.realms ?? []);
  }

  const store = (valid) =>
    withHeaderValues(draftOf(valid, subject), source)
      .then(saveConnection)
      .then(
        () => {
          if (test.result) noteSeen(id, certificateFacts(getConnection(id)));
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
    source,
    realms,
    unsaved: isDirty && outcome !== 'saved',
    saving: isSubmitting || outcome === 'saved',
    outcome,
    saveError,
    test,
    change,
    tidy,
    runTest,

    /** `beforeClosingTabs(proceed)` is called where the change would close the connection's tabs. */
    save(beforeClosingTabs) {
      tidy();
      setOutcome(null);
      return form.handleSubmit(
        (valid) =>
          saved && changeOf(saved, draftOf(valid, subject).connection)
            ? beforeClosingTabs(() => store(valid))
            : store(valid),
        onInvalid,
      )();
    },

    trustCertificate(certFingerprint) {
      change({ certFingerprint, pinOrigin: originOf(form.getValues()) });
      return runTest();
    },
  };
}
