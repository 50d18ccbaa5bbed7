import { ApiFailure } from '../ApiFailure.mjs';

function ataRows({ type, tempC, hours, wear, reallocated = 0, pending = 0, failed }) {
  const solid = type === 'ssd';
  return [
    [1, 'Raw_Read_Error_Rate', 100, solid ? 0 : 16, 0],
    !solid && [3, 'Spin_Up_Time', 152, 24, '421 (Average 418)'],
    [5, 'Reallocated_Sector_Ct', failed ? 3 : 100 - Math.ceil(reallocated / 40), 5, reallocated],
    [9, 'Power_On_Hours', 100 - Math.floor(hours / 7000), 0, hours],
    [12, 'Power_Cycle_Count', 100, 0, 64],
    tempC && [194, 'Temperature_Celsius', 100 - tempC, 0, `${tempC} (Min/Max 19/${tempC + 9})`],
    [197, 'Current_Pending_Sector', 100, 0, pending],
    [198, 'Offline_Uncorrectable', 100, 0, 0],
    [199, 'UDMA_CRC_Error_Count', 200, 0, 0],
    solid && [202, 'Percent_Lifetime_Remain', 100 - wear, 1, wear],
    solid && [246, 'Total_LBAs_Written', 100, 0, wear * 13_671_875_213],
  ].filter(Boolean);
}

const ata = (disk, pve) => ({
  type: 'ata',
  health: disk.failed ? 'FAILED!' : 'PASSED',
  attributes: ataRows(disk).map(([id, name, value, threshold, raw]) => ({
    id: String(id).padStart(3),
    name,
    flags: threshold ? 'PO--CK' : '-O--CK',
    value,
    normalized: pve >= 7 ? value : undefined,
    worst: value,
    threshold,
    fail: value <= threshold ? 'NOW' : '-',
    raw: String(raw),
  })),
});

const asLines = (facts) =>
  Object.entries(facts)
    .map(([name, value]) => `${`${name}: `.padEnd(36)}${value.toLocaleString('en')}\n`)
    .join('');

const nvme = ({ tempC, hours, wear, failed }) => ({
  type: 'text',
  health: failed ? 'FAILED!' : 'PASSED',
  wearout: 100 - wear,
  text: `\nSMART/Health Information (NVMe Log 0x02)\n${asLines({
    'Critical Warning': failed ? '0x04' : '0x00',
    Temperature: `${tempC} Celsius`,
    'Available Spare': '100%',
    'Available Spare Threshold': '10%',
    'Percentage Used': `${wear}%`,
    'Data Units Read': '48,113,902 [24.6 TB]',
    'Data Units Written': '71,540,118 [36.6 TB]',
    'Power Cycles': 57,
    'Power On Hours': hours,
    'Unsafe Shutdowns': 9,
    'Media and Data Integrity Errors': 0,
    'Warning  Comp. Temperature Time': 0,
    'Temperature Sensor 2': `${tempC + 6} Celsius`,
  })}`,
});

const sas = ({ tempC, hours, reallocated = 0 }) => ({
  type: 'text',
  health: 'OK',
  text: [
    asLines({ 'Current Drive Temperature': `${tempC} C`, 'Drive Trip Temperature': '60 C' }),
    `Accumulated power on time, hours:minutes ${hours}:17`,
    asLines({ 'Accumulated start-stop cycles': 112, 'Elements in grown defect list': reallocated }),
  ].join('\n'),
});

export function smartReport(disk, pve) {
  if (disk.report && !disk.silent) return { ata, nvme, sas }[disk.report](disk, pve);
  if (pve >= 9) return { health: 'UNKNOWN' };
  throw new ApiFailure(500, 'Error getting S.M.A.R.T. data: Exit code: 1');
}
