import { apiPath } from './apiPath';
import { asNumber, asRows, asText, expectRecord } from './fields';

// What an attribute or a line measures, best source first. Makers reuse ids, so names decide.
const ATTRIBUTE_MEASURES = [
  ['temperature', /^194 .*temp/i],
  ['temperature', /^190 .*temp/i],
  ['hours', /^9 Power_On_Hours/],
  ['reallocated', /^5 (Realloc|Retired)/],
  ['pending', /^197 Current_Pending_Sector/],
  ['uncorrectable', /^198 Offline_Uncorrectable/],
  ['mediaErrors', /^187 .*Uncorrect/],
  // WD's 230 has this name too, but counts up on some firmware and down on others.
  ['wear', /^(?!230 )\d+ Media_Wearout_Indicator/],
  ['wear', / SSD_Life_Left/],
  ['wear', / Wear_Leveling_Count/],
  ['wear', /Life(time)?_(Left|Remain|Used)|Remaining_Life/],
];

const LINE_MEASURES = [
  ['temperature', /^(Current Drive )?Temperature$/],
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

function failureOf(mark) {
  if (!mark || mark === '-') return null;
  return /past/i.test(mark) ? 'past' : 'now';
}

// A wear attribute's value is the percentage of life left, and its raw figure the maker's own.
const wearOf = (value) => (value !== null && value <= 100 ? 100 - value : null);

function readAttribute(row) {
  const [id, name, raw] = [row.id, row.name, row.raw].map(asText);
  const value = asNumber(row.normalized ?? row.value);
  const meaning = measureOf(`${id} ${name}`, ATTRIBUTE_MEASURES);
  return {
    id,
    name: name.replaceAll('_', ' '),
    value,
    worst: asNumber(row.worst),
    threshold: asNumber(row.threshold),
    raw,
    failed: failureOf(asText(row.fail)),
    ...meaning,
    amount: meaning.measure === 'wear' ? wearOf(value) : leadingNumber(raw),
  };
}

function readLine(line) {
  const [name, ...rest] = line.replace('hours:minutes ', 'hours:minutes: ').split(/: | = /);
  const raw = asText(rest.join(': '));
  return { name, raw, ...measureOf(name, LINE_MEASURES), amount: leadingNumber(raw) };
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

/**
 * Wakes the disk. ATA disks give `attributes`; NVMe and SAS disks give `lines`.
 * An entry of either that is understood has a `measure` and its `amount`.
 */
export async function fetchSmart(client, node, devpath) {
  const reply = expectRecord(
    await client.get(apiPath`/nodes/${node}/disks/smart`, { disk: devpath }),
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
    // A disk without a sensor may report 0.
    tempC: amountsOf('temperature').find((celsius) => celsius > 0 && celsius < 150) ?? null,
    hours: amountsOf('hours')[0] ?? null,
    wearPercent: amountsOf('wear')[0] ?? null,
    attributes,
    lines,
  };
}
