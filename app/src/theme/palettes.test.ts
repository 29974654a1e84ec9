import { DARK, LIGHT, washOf } from './palettes';

const channelsOf = (colour) => colour.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** A colour that may be translucent, as it shows on an opaque one. */
function laidOver(colour, ground) {
  const [red, green, blue, alpha = 1] = channelsOf(colour);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + channelsOf(ground)[index] * (1 - alpha),
  );
}

function luminance(channels) {
  const [red, green, blue] = channels.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio. */
function contrast(ink, ground, beneath = '#000000') {
  const levels = [channelsOf(ink), laidOver(ground, beneath)].map((channels) => luminance(channels) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

it('measures black on white as 21', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['dark', DARK],
  ['light', LIGHT],
])('the %s palette', (_, palette) => {
  const { text, muted, ground, surface, raised, tints, onFill } = palette;
  const tones = Object.keys(tints).map((tone) => palette[tone]);

  it('keeps all text at 4.5:1 or better', () => {
    const written = [
      ...pairs([text, muted, ...tones], [ground, surface, raised, ...Object.values(tints)]),
      ...pairs([onFill], [palette.accentFill, ...palette.actionGradient, ...palette.heroGradient]),
      ...Object.values(palette.disciplines).flatMap((colour) =>
        [ground, surface].map((card) => [colour, washOf(colour), card]),
      ),
    ];

    expect(written.filter((colours) => contrast(...colours) < 4.5)).toEqual([]);
  });

  it('outlines inputs at 3:1 or better', () => {
    expect(pairs([palette.outline], [ground, surface]).filter((colours) => contrast(...colours) < 3)).toEqual(
      [],
    );
  });
});
