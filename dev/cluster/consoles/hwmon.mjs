import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { homeOf } from './machines.mjs';

const REAL_FOLDER = '/sys/class/hwmon';

function chipsOf({ tempC }) {
  const drive = { name: 'nvme', temp1_label: 'Composite', temp1_input: 97_850 };
  const cpu = {
    name: 'coretemp',
    temp1_label: 'Package id 0',
    temp1_input: Math.round(tempC * 1000),
    temp2_label: 'Core 0',
    temp2_input: Math.round(tempC * 1000) - 3000,
  };
  return tempC ? [drive, cpu] : [drive];
}

/** A demo shell runs on this computer, so what is typed about its sensors is pointed at the node's. */
export function withSensors(world, node, terminal) {
  const folder = path.join(homeOf(world, node.name), '.hwmon');
  rmSync(folder, { recursive: true, force: true });
  chipsOf(node).forEach((files, index) => {
    mkdirSync(path.join(folder, `hwmon${index}`), { recursive: true });
    for (const [name, value] of Object.entries(files))
      writeFileSync(path.join(folder, `hwmon${index}`, name), `${value}\n`);
  });

  const write = terminal.write.bind(terminal);
  terminal.write = (bytes) =>
    write(
      bytes.includes(REAL_FOLDER)
        ? Buffer.from(
            Buffer.from(bytes).toString('latin1').replaceAll(REAL_FOLDER, '~/.hwmon'),
            'latin1',
          )
        : bytes,
    );
  return terminal;
}
