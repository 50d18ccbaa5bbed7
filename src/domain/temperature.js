import { NO_VALUE } from './format';

const WARM_C = 70;
const HOT_C = 85;

// The colour is judged on whole degrees too, so "70 °C" is never shown without its amber.
export function formatTemperature(celsius, unit) {
  if (!Number.isFinite(celsius)) return NO_VALUE;
  const whole = Math.round(celsius);
  return `${unit === 'F' ? Math.round((whole * 9) / 5 + 32) : whole} °${unit}`;
}

/** "warning" or "danger", and nothing for a reading that is normal or missing. */
export function temperatureTone(celsius) {
  if (Math.round(celsius) >= HOT_C) return 'danger';
  return Math.round(celsius) >= WARM_C ? 'warning' : undefined;
}
