const onDark = {
  text: '#FFFFFF',
  onBackdrop: '#FFFFFF',
  accent: '#8CCBF5',
  good: '#6FDC8C',
  warning: '#FFC857',
  danger: '#FF9E99',
  container: '#C3B5FF',
  hairline: '#FFFFFF14',
  outline: '#FFFFFF29',
  track: '#FFFFFF1F',
  scrim: '#000000A6',
};

export const palettes = {
  blue: {
    ...onDark,
    backdrop: '#012A6B',
    backdropEnd: '#1068A8',
    card: '#071F47',
    raised: '#163665',
    bar: '#061B40',
    terminal: '#040F24',
    muted: '#A9BEDA',
    grey: '#B4BAC4',
    onFill: '#061B40',
  },
  dark: {
    ...onDark,
    backdrop: '#0A0A0A',
    backdropEnd: '#1E1E1E',
    card: '#0A0A0A',
    hairline: '#FFFFFF21',
    raised: '#2D2D2D',
    bar: '#1A1A1A',
    terminal: '#050505',
    muted: '#B0B0B0',
    grey: '#B0B0B0',
    onFill: '#0A0A0A',
  },
  light: {
    backdrop: '#F7F9FC',
    backdropEnd: '#E4ECF5',
    card: '#FFFFFF',
    raised: '#EBF0F6',
    bar: '#FFFFFF',
    terminal: '#FFFFFF',
    text: '#1A1A1A',
    onBackdrop: '#1A1A1A',
    muted: '#565F6B',
    grey: '#5E5E5E',
    accent: '#14658F',
    good: '#226B27',
    warning: '#805300',
    danger: '#B3211F',
    container: '#5B3FC4',
    onFill: '#FFFFFF',
    hairline: '#00000017',
    outline: '#00000029',
    track: '#0000001A',
    scrim: '#00000080',
  },
};

const liveColors = ['text', 'muted', 'accent', 'good', 'warning', 'danger', 'container'];

/** Takes the colour out of data that is no longer live. Unlike opacity, it stays readable. */
export const greyOut = (palette) => ({
  ...palette,
  ...Object.fromEntries(liveColors.map((name) => [name, palette.grey])),
});

/** A faint tint of a palette colour, for the background of a tile or pill. */
export const tint = (color) => `${color}22`;
