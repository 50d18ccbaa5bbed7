/** A number from 0 to 1 that is always the same for the same arguments. */
export function noise(seed, step = 0) {
  const wave = Math.sin(seed * 127.1 + (step % 100_003) * 311.7) * 43758.5453;
  return wave - Math.floor(wave);
}

function smoothNoise(seed, position) {
  const step = Math.floor(position);
  const blend = (1 - Math.cos((position - step) * Math.PI)) / 2;
  return noise(seed, step) * (1 - blend) + noise(seed, step + 1) * blend;
}

/** A factor that wanders around 1 over time, by at most `spread` either way. */
export function drift(seed, seconds, spread) {
  const periods = [45, 420, 9000, 70_000];
  const total = periods.reduce(
    (sum, period) => sum + smoothNoise(seed + period, seconds / period),
    0,
  );
  return 1 + (total / periods.length - 0.5) * 2 * spread;
}
