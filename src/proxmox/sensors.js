import { asNumber, asRecord } from './fields';

// Stock Proxmox reports no temperature. Community patches put lm-sensors' output in a node's status.

const CPU_CHIP = /^(coretemp|k10temp|k8temp|zenpower|cpu_thermal)/;

/** Prints `file:value` lines. It reads no other chip, since a drive's sensor can wake the drive. */
export const HWMON_SCRIPT = `for chip in /sys/class/hwmon/*; do grep -qsE "${CPU_CHIP.source}" $chip/name && grep -sH . $chip/name $chip/temp*_label $chip/temp*_input; done`;

// Best first. On some AMD processors Tctl runs a fixed offset above the real Tdie.
const LABELS = [/^(Package|Physical) id/, /^Tdie/, /^Tctl/, /^(Core|Tccd|temp)/];

// Some guides pipe `sensors` through grep, which leaves no chip name, and any chip has a temp1.
const isOfCpu = ({ chip, label }) => (chip ? CPU_CHIP.test(chip) : !label.startsWith('temp'));

const isPlausible = ({ celsius }) => celsius > 0 && celsius < 150;

const readingsOfChips = (chips) =>
  Object.entries(asRecord(chips)).flatMap(([chip, features]) =>
    Object.entries(asRecord(features)).flatMap(([label, values]) =>
      Object.entries(asRecord(values))
        .filter(([name]) => /^temp\d+_input$/.test(name))
        .map(([, value]) => ({ chip, label, celsius: asNumber(value) })),
    ),
  );

const CHIP = /(?:^|")(\w{1,40}(?:-\w{1,20}){2,4})(?:"|\r?$)/;
const JSON_READING = /"([^"\n]{1,40})":\s{0,40}\{[^{}]{0,400}?"temp\d+_input":\s*"?(-?[\d.]+)/;
const TEXT_READING = /^([^:"\n]{1,40}): +([+-][\d.]+)[^\dCF(\n]{0,6}([CF])/;
const TOKEN = new RegExp(
  [CHIP, JSON_READING, TEXT_READING].map((each) => each.source).join('|'),
  'gm',
);

/** Reads `sensors` and `sensors -j` alike. The JSON is scanned, because it is often malformed. */
function readingsOfText(text) {
  if (typeof text !== 'string') return [];
  const readings = [];
  let chip = null;
  for (const [, chipName, jsonLabel, jsonValue, label, value, unit] of text.matchAll(TOKEN)) {
    const degrees = asNumber(jsonValue ?? value);
    const celsius = unit === 'F' ? ((degrees - 32) * 5) / 9 : degrees;
    if (chipName) chip = chipName;
    else readings.push({ chip, label: jsonLabel ?? label, celsius });
  }
  return readings;
}

function hottestOf(allReadings) {
  const readings = allReadings.filter((reading) => isOfCpu(reading) && isPlausible(reading));
  const best = LABELS.map((wanted) => readings.filter(({ label }) => wanted.test(label))).find(
    ({ length }) => length > 0,
  );
  return best ? best.reduce((hottest, { celsius }) => Math.max(hottest, celsius), 0) : null;
}

/** The hottest processor's °C in a node's raw status, or null. */
export const readCpuTemperature = ({
  PveMod_JsonSensorInfo: pveMod,
  sensorsOutput,
  thermalstate,
}) =>
  hottestOf([
    ...readingsOfChips(pveMod?.data?.['PVE MOD lm-sensors Enhanced']),
    ...readingsOfText(sensorsOutput),
    ...readingsOfText(thermalstate),
  ]);

/** The same, in the output of HWMON_SCRIPT. */
export function cpuTemperatureInHwmon(output) {
  const files = new Map(
    [...output.matchAll(/\/(hwmon\d+\/\w+):(.*)/g)].map((line) => line.slice(1)),
  );
  return hottestOf(
    [...files]
      .filter(([file]) => file.endsWith('_input'))
      .map(([file, millidegrees]) => ({
        chip: files.get(file.replace(/\w+$/, 'name')),
        label: files.get(file.replace(/input$/, 'label')) ?? 'temp',
        celsius: asNumber(millidegrees) / 1000,
      })),
  );
}
