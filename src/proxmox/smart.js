import { apiPath } from './apiPath';
import { asNumber, asRows, asText, expectRecord } from './fields';
import { wearOf } from './smartWear';

// What an attribute or a line measures, best source first. Makers reuse ids, so names decide.
const ATTRIBUTE_MEASURES = [
  ['temperature', /^194 .*temp/i],
  ['temperature', /^190 .*temp/i],
  ['hours', /^9 Power_On_Hours/],
  ['reallocated', /^5 (Realloc|Retired)/],
  ['pending', /^197 Current_Pending_Sector/],
  ['uncorrectable', /^198 Offline_Uncorrectable/],
  ['mediaErrors', /^187 .*Uncorrect/],
];

const LINE_MEASURES = [
  ['temperature', /^(Current Drive )?Temperature$/],
  ['tripTemperature', /^Drive Trip Temperature$/],
  ['hours', /^(Power On Hours|number of hours powered up|Accumulated power on time)/],
  ['criticalWarning', /^Critical Warning$/],
  ['reallocated', /^Elements in grown defect list$/],
  ['mediaErrors', /^Media and Data Integrity Errors$/],
  ['wear', /^Percentage used/i],
];

function measureOf(name, measures) {
  const rank = measures.findIndex(([, pattern]) => pattern.test(name));
  return { measure: measures[rank]?.[0] ?? null, rank };
}

const leadingNumber = (text) =>
  asNumber(/^(0x[\da-f]+|\d[\d,]*)/i.exec(text ?? '')?.[0].replaceAll(',', ''));

// Without a sensor a disk reports 0 or 128 °C. Some count their hours in minutes, or from 894,794.
const TEMPERATURES = [1, 119];
const POSSIBLE = { temperature: TEMPERATURES, tripTemperature: TEMPERATURES, hours: [0, 175_000] };
// An ATA attribute's 48 bits can hold three counters, and then read as one huge number.
const ONE_COUNTER = [0, 0xffff];

function amountOf(raw, measure, otherwise = [0, Infinity]) {
  const [least, most] = POSSIBLE[measure] ?? otherwise;
  const amount = leadingNumber(raw);
  return amount >= least && amount <= most ? amount : null;
}

function failureOf(mark) {
  if (!mark || mark === '-') return null;
  return /past/i.test(mark) ? 'past' : 'now';
}

function readAttribute(row) {
  const [id, name, raw, flags] = [row.id, row.name, row.raw, row.flags].map(asText);
  const [value, worst, threshold] = [row.normalized ?? row.value, row.worst, row.threshold].map(
    asNumber,
  );
  const wear = wearOf({ id, name, flags, value, worst, threshold, count: leadingNumber(raw) });
  const meaning =
    wear === null
      ? measureOf(`${id} ${name}`, ATTRIBUTE_MEASURES)
      : { measure: 'wear', rank: -wear };
  return {
    id,
    name: name.replaceAll('_', ' '),
    value,
    worst,
    threshold,
    raw,
    failed: failureOf(asText(row.fail)),
    ...meaning,
    amount: wear ?? amountOf(raw, meaning.measure, ONE_COUNTER),
  };
}

function readLine(line) {
  const [name, ...rest] = line.replace('hours:minutes ', 'hours:minutes: ').split(/: | = /);
  const raw = asText(rest.join(': '));
  const meaning = measureOf(name, LINE_MEASURES);
  return { name, raw, ...meaning, amount: amountOf(raw, meaning.measure) };
}

const readLines = (text) =>
  (asText(text)?.split('\n') ?? [])
    .map(asText)
    .filter((line) => line && !line.startsWith('SMART/Health Information'))
    .map(readLine);

// A failing SAS disk answers with the reason in place of a fixed word.
function verdictOf(health) {
  if (health === 'PASSED' || health === 'OK') return 'passed';
  if (health === 'SMART Disabled') return 'disabled';
  return !health || health.startsWith('UNKNOWN') ? 'unknown' : 'failed';
}

/** From 9.1 a disk that does not answer is UNKNOWN. Before, it was an error. */
function asUnknownIfProbeFailed(error) {
  if (error.kind !== 'server' || !/S\.M\.A\.R\.T|block device/.test(error.detail)) throw error;
  return {};
}

/**
 * Wakes the disk. ATA disks give `attributes`; NVMe and SAS disks give `lines`.
 * An entry of either that is understood has a `measure`, and its `amount` if that is believable.
 */
export async function fetchSmart(client, node, devpath) {
  const reply = expectRecord(
    await client
      .get(apiPath`/nodes/${node}/disks/smart`, { disk: devpath })
      .catch(asUnknownIfProbeFailed),
  );
  const attributes = asRows(reply.attributes)
    .filter(({ name }) => asText(name))
    .map(readAttribute);
  const lines = readLines(reply.text);
  const amountsOf = (wanted) =>
    [...attributes, ...lines]
      .filter(({ measure, amount }) => measure === wanted && amount !== null)
      .sort((a, b) => a.rank - b.rank)
      .map(({ amount }) => amount);

  const health = asText(reply.health);
  return {
    health,
    verdict: verdictOf(health),
    tempC: amountsOf('temperature')[0] ?? null,
    tripTempC: amountsOf('tripTemperature')[0] ?? null,
    hours: amountsOf('hours')[0] ?? null,
    wearPercent: amountsOf('wear')[0] ?? null,
    attributes,
    lines,
  };
}
