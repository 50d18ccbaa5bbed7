import { formatTemperature, temperatureTone } from '@/src/domain/temperature';
import { readCpuTemperature } from '@/src/proxmox/sensors';

const others = {
  'acpitz-acpi-0': { Adapter: 'ACPI interface', temp1: { temp1_input: 99 } },
  'nvme-pci-0100': { Adapter: 'PCI adapter', Composite: { temp1_input: 98 } },
};
const intel = (socket, celsius) => ({
  [`coretemp-isa-000${socket}`]: {
    Adapter: 'ISA adapter',
    [`Package id ${socket}`]: { temp1_max: 100, temp1_input: celsius },
    'Core 0': { temp2_input: 40 },
  },
});

const patches = {
  PveMod_JsonSensorInfo: (chips) => ({ data: { 'PVE MOD lm-sensors Enhanced': chips } }),
  sensorsOutput: (chips) => JSON.stringify(chips, null, 3),
  thermalstate: (chips) => JSON.stringify(chips),
};

describe.each(Object.entries(patches))('%s', (field, encode) => {
  test.each([
    ['the hotter of two Intel sockets', { ...intel(0, 51), ...intel(1, 63) }, 63],
    [
      "AMD's Tdie before its Tctl",
      { 'k10temp-pci-00c3': { Tctl: { temp1_input: 72 }, Tdie: { temp2_input: 45.5 } } },
      45.5,
    ],
    ['an ARM board', { 'cpu_thermal-virtual-0': { temp1: { temp1_input: 48 } } }, 48],
    ['no disk or board sensor as the CPU', {}, null],
  ])('reads %s', (_, chips, celsius) => {
    expect(readCpuTemperature({ [field]: encode({ ...chips, ...others }) })).toBe(celsius);
  });
});

test.each([
  [
    'plain text',
    'acpitz-acpi-0\ntemp1:  +99.0°C\n\nk10temp-pci-00c3\nAdapter: PCI adapter\nTctl:   +52.5°C  (high = +70.0°C)',
    52.5,
  ],
  ['a garbled degree sign', 'coretemp-isa-0000\nPackage id 0:  +61.0Â°C', 61],
  ['lines picked by grep', 'Core 0:  +41.0 C\nCore 1:  +44.0 C', 44],
  ['Fahrenheit', 'Tctl:  +122.0°F', 50],
  [
    'malformed JSON',
    'ERROR: Can\'t get value\n{"k10temp-pci-00c3":{"Tctl":{"temp1_input": 55.250,},"Tccd1":{',
    55.25,
  ],
  ['a sensor of unknown origin', 'temp1:  +27.8°C', null],
  ['a missing program', 'sh: sensors: not found', null],
])('thermalstate holding %s', (_, thermalstate, celsius) => {
  expect(readCpuTemperature({ thermalstate })).toBe(celsius);
});

test('a stock node and a disabled patch give no reading', () => {
  expect(readCpuTemperature({})).toBeNull();
  expect(readCpuTemperature({ PveMod_JsonSensorInfo: { disabled: true } })).toBeNull();
});

test.each([
  [null, '—', '—', undefined],
  [69.9, '69 °C', '157 °F', undefined],
  [70, '70 °C', '158 °F', 'warning'],
  [84, '84 °C', '183 °F', 'warning'],
  [85, '85 °C', '185 °F', 'danger'],
])('%p °C shows as %s or %s', (celsius, inC, inF, tone) => {
  expect([formatTemperature(celsius, 'C'), formatTemperature(celsius, 'F')]).toEqual([inC, inF]);
  expect(temperatureTone(celsius)).toBe(tone);
});
