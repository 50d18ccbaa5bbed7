import { readFileSync } from 'node:fs';

export const CELL = { width: 9, height: 18 };

// Printable ASCII in JetBrains Mono (OFL-1.1), one cell under another, at one byte a pixel.
const GLYPHS = readFileSync(new URL('glyphs.pgm', import.meta.url)).subarray(
  -95 * CELL.width * CELL.height,
);

const VGA_COLOURS = [
  ...['000000', 'aa0000', '00aa00', 'aa5500', '5555ff', 'aa00aa', '00aaaa', 'c0c0c0'],
  ...['555555', 'ff5555', '55ff55', 'ffff55', '7777ff', 'ff55ff', '55ffff', 'ffffff'],
].map((hex) => Buffer.from(hex, 'hex'));

/** The pixels of one line of `{ character, ink, paper }` cells. */
export function paintLine(cells) {
  const width = cells.length * CELL.width;
  const pixels = Buffer.alloc(width * CELL.height * 4, 0xff);
  cells.forEach(({ character, ink, paper }, column) => {
    const glyph = (/^[ -~]$/.test(character) ? character : '?').charCodeAt(0) - 32;
    const [front, back] = [VGA_COLOURS[ink], VGA_COLOURS[paper]];
    for (let y = 0; y < CELL.height; y += 1) {
      for (let x = 0; x < CELL.width; x += 1) {
        const cover = GLYPHS[(glyph * CELL.height + y) * CELL.width + x] / 255;
        const at = (y * width + column * CELL.width + x) * 4;
        for (let part = 0; part < 3; part += 1)
          pixels[at + part] = back[part] + (front[part] - back[part]) * cover;
      }
    }
  });
  return pixels;
}
