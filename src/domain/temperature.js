import { NO_VALUE } from './format';

const WARM_C = 70;
const HOT_C = 85;

/** Rounded down, so that a reading never shows a threshold's figure without its colour. */
export function formatTemperature(celsius, unit) {
  if (!Number.isFinite(celsius)) return NO_VALUE;
  return `${Math.floor(unit === 'F' ? (celsius * 9) / 5 + 32 : celsius)} °${unit}`;
}

/** "warning" or "danger", and nothing for a reading that is normal or missing. */
export function temperatureTone(celsius) {
  if (celsius >= HOT_C) return 'danger';
  return celsius >= WARM_C ? 'warning' : undefined;
}
