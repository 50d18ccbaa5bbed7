import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describeDiskConcern } from '@/src/components/storage/diskWords';
import { diskConcerns } from '@/src/domain/diskHealth';
import { fetchSmart } from '@/src/proxmox/smart';
import { referenceDir } from '../../support/reference.mjs';

/** The naive reading, that every wear attribute's value is the life left. It picks the hard cases. */
function naiveWear({ attributes = [] }) {
  const [first] = [
    /^(?!230 )\d+ Media_Wearout_Indicator/,
    / SSD_Life_Left/,
    / Wear_Leveling_Count/,
    /Life(time)?_(Left|Remain|Used)|Remaining_Life/,
  ].flatMap((pattern) =>
    attributes.filter(
      ({ id, name, value }) =>
        pattern.test(`${id.trim()} ${name}`) && value !== null && value <= 100,
    ),
  );
  return first && 100 - first.value;
}

// Reports from the BSD Hardware project. `enduranceUsed` is a figure that Proxmox does not pass on.
(referenceDir ? describe : describe.skip)('12,039 real drives', () => {
  const drives = [];
  const isWorn = ({ concerns }) => concerns.some(({ kind }) => kind === 'wear');
  const highest = (figures) => figures.reduce((most, figure) => Math.max(most, figure ?? 0), 0);

  beforeAll(async () => {
    const lines = gunzipSync(readFileSync(path.join(referenceDir, 'samples/drives.jsonl.gz')));
    for (const line of lines.toString().trim().split('\n')) {
      const drive = JSON.parse(line);
      const smart = await fetchSmart({ get: async () => drive.reply }, 'a', '/dev/sda');
      drives.push({ ...drive, smart, concerns: diskConcerns(smart, drive) });
    }
  });

  test('sound drives are not called worn, and worn ones still are', () => {
    const hard = drives.filter((drive) => 'enduranceUsed' in drive && naiveWear(drive.reply) >= 80);
    const [sound, worn] = [true, false].map((wanted) =>
      hard.filter(({ enduranceUsed }) => enduranceUsed < 50 === wanted),
    );
    const falseAlarms = drives.filter((drive) => drive.enduranceUsed < 50 && isWorn(drive));
    expect([sound.length, worn.length]).toEqual([87, 36]);
    expect(falseAlarms.length).toBeLessThanOrEqual(5);
    // 255 is a firmware's mistake. By their own life attribute, these four are far from worn.
    const missed = worn.filter((drive) => !isWorn(drive));
    expect(missed.map(({ enduranceUsed }) => enduranceUsed)).toEqual([255, 255, 255, 255]);
  });

  test('no figure is absurd', () => {
    expect(drives).toHaveLength(12_039);
    expect(highest(drives.map(({ smart }) => smart.tempC))).toBeLessThan(110);
    expect(highest(drives.map(({ smart }) => smart.hours))).toBeLessThan(20 * 8766);
    expect(
      highest(drives.flatMap(({ concerns }) => concerns.map(({ count }) => count))),
    ).toBeLessThan(100_000);
  });

  test('past heat is called heat, and no temperature a failure', () => {
    const words = drives.flatMap(({ concerns }) => concerns.map(describeDiskConcern));
    expect(words.filter((line) => /temp.*fail/i.test(line))).toEqual([]);
    expect(words.filter((line) => line.startsWith('Was too hot')).length).toBeGreaterThan(200);
  });
});
