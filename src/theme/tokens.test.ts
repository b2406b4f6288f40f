import {darkTheme, lightTheme, tones} from './tokens';

const TEXT_ON_BACKGROUND = [
  ...Object.values(tones).map(tone => [tone.foreground, tone.background]),
  ...['text', 'textMuted', 'linkText', 'success', 'warning', 'error'].flatMap(
    text => [
      [text, 'card'],
      [text, 'background'],
    ],
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onHeader', 'header'],
  ['onHeader', 'headerInset'],
  ['onBadge', 'badge'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('%s theme', (_name, colors) => {
  it.each(TEXT_ON_BACKGROUND)(
    'gives %s on %s a contrast of 4.5:1',
    (text, background) => {
      expect(
        computeContrast(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
