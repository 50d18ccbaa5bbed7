import { greyOut, palettes, tint } from '@/src/theme/palettes';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function over(top, ground) {
  const [red, green, blue, alpha] = channels(top);
  return [red, green, blue].map((value, index) => value * alpha + ground[index] * (1 - alpha));
}

function luminance(color) {
  const [red, green, blue] = color.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

function contrast(text, ground) {
  const ratio = luminance(channels(text)) / luminance(ground);
  return Math.max(ratio, 1 / ratio);
}

const TONES = ['muted', 'accent', 'good', 'warning', 'danger', 'container'];

function textPairs(colors) {
  const on = (ground) => (tone) => [`${tone} on ${ground}`, colors[tone], channels(colors[ground])];
  return [
    ...['card', 'raised', 'bar', 'terminal'].flatMap((ground) =>
      ['text', ...TONES].map(on(ground)),
    ),
    ...['backdrop', 'backdropEnd'].map((ground) => on(ground)('onBackdrop')),
    ...TONES.map((ground) => on(ground)('onFill')),
    ...TONES.map((tone) => [
      `${tone} pill`,
      colors[tone],
      over(tint(colors[tone]), channels(colors.card)),
    ]),
  ];
}

describe.each(Object.entries(palettes))('the %s theme', (_, palette) => {
  test('has every colour that the default has', () => {
    expect(Object.keys(palette).sort()).toEqual(Object.keys(palettes.blue).sort());
  });

  test.each([
    ['live', palette],
    ['greyed out', greyOut(palette)],
  ])('keeps a text contrast of 4.5 when %s', (__, colors) => {
    const weak = textPairs(colors).filter(([, text, ground]) => !(contrast(text, ground) >= 4.5));
    expect(weak.map(([name]) => name)).toEqual([]);
  });
});
