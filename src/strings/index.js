import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import backups from './en/backups.json';
import charts from './en/charts.json';
import cluster from './en/cluster.json';
import common from './en/common.json';
import connections from './en/connections.json';
import console from './en/console.json';
import crash from './en/crash.json';
import errors from './en/errors.json';
import failover from './en/failover.json';
import gateway from './en/gateway.json';
import guests from './en/guests.json';
import health from './en/health.json';
import lock from './en/lock.json';
import nodeActions from './en/nodeActions.json';
import pro from './en/pro.json';
import settings from './en/settings.json';
import shells from './en/shells.json';
import signIn from './en/signIn.json';
import storage from './en/storage.json';
import tasks from './en/tasks.json';
import temperature from './en/temperature.json';
import terminal from './en/terminal.json';

const translation = {
  backups,
  charts,
  cluster,
  common,
  connections,
  console,
  crash,
  errors,
  failover,
  gateway,
  guests,
  health,
  lock,
  nodeActions,
  pro,
  settings,
  shells,
  signIn,
  storage,
  tasks,
  temperature,
  terminal,
};

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native draws strings as text, so HTML escaping would only garble names.
  interpolation: { escapeValue: false },
});

export const { t } = i18next;

/** Our words in `group` for one of the server's terms. A term that we do not know keeps its name. */
export const wordFor = (group, term, otherwise = term) =>
  Object.hasOwn(i18next.getResource('en', 'translation', group), term)
    ? t(`${group}.${term}`)
    : otherwise;
