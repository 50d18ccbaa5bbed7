const ANSI_NAMES = ['Black', 'Red', 'Green', 'Yellow', 'Blue', 'Magenta', 'Cyan', 'White'];

const ansi = (normal, bright) =>
  Object.fromEntries(
    ANSI_NAMES.flatMap((name, index) => [
      [name.toLowerCase(), normal[index]],
      [`bright${name}`, bright[index]],
    ]),
  );

const onDark = ansi(
  ['#101A2E', '#FF7B75', '#6FDC8C', '#FFC857', '#6AA9FF', '#D59CFF', '#5FD7E0', '#D5DEEB'],
  ['#7B8BA5', '#FF9E99', '#9BEBAF', '#FFDD94', '#8CCBF5', '#E5C2FF', '#97E9EF', '#FFFFFF'],
);

const onLight = ansi(
  ['#1A1A1A', '#C4302B', '#27842E', '#96690A', '#1F66C7', '#9440B8', '#0D7F8C', '#C9CFD8'],
  ['#666F7B', '#B3211F', '#226B27', '#805300', '#14658F', '#5B3FC4', '#0A6570', '#FFFFFF'],
);

/** A theme as xterm.js takes it. */
export function terminalColors({ colors, dark }) {
  const palette = dark ? onDark : onLight;
  const selection = `${colors.accent}59`;
  return {
    theme: {
      ...palette,
      background: colors.terminal,
      foreground: colors.text,
      cursor: colors.accent,
      cursorAccent: colors.terminal,
      selectionBackground: selection,
      selectionInactiveBackground: selection,
    },
    // Programs assume a dark background, and their white text would vanish on a light one.
    minimumContrastRatio: dark ? 1 : 4.5,
  };
}
