export const GiB = 1024 ** 3;
export const TiB = 1024 ** 4;
export const HOUR = 3600;
export const DAY = 24 * HOUR;

export const nowSeconds = () => Math.floor(Date.now() / 1000);

export const hex8 = (number) => number.toString(16).toUpperCase().padStart(8, '0');
