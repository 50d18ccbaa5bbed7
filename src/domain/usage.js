/** The share in use, or null when either figure is missing. */
export const fractionOf = (used, total) =>
  Number.isFinite(used) && total > 0 ? used / total : null;

export const NEARLY_FULL = 0.9;
