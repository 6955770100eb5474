import { LAKE_OVERLAY_COLORS, LAKE_PALETTES } from './lakePalette';
import { DARK_PALETTE, LIGHT_PALETTE, RUN_COLORS } from './palette';

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function computeLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listLowContrastPairs(
  foregrounds: readonly string[],
  backgrounds: readonly string[],
  minContrast = 4.5,
) {
  return foregrounds.flatMap((foreground) =>
    backgrounds
      .filter((background) => computeContrast(foreground, background) < minContrast)
      .map((background) => `${foreground} on ${background}`),
  );
}

test('computeContrast returns 21 for black on white', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, { text, secondaryText, inverseText, page, card, inset, tones }) => {
  test('text and secondary text reach 4.5:1 on each surface', () => {
    expect(listLowContrastPairs([text, secondaryText], [page, card, inset])).toEqual([]);
  });

  test.each(Object.entries(tones))(
    'the %s tone reaches 4.5:1 as text and as a background',
    (_tone, { color, tint }) => {
      expect([
        ...listLowContrastPairs([color], [tint, page, card, inverseText]),
        ...listLowContrastPairs([text], [tint]),
      ]).toEqual([]);
    },
  );
});

test('the run screen text reaches 4.5:1', () => {
  expect(
    listLowContrastPairs([RUN_COLORS.text, RUN_COLORS.secondaryText], RUN_COLORS.gradient),
  ).toEqual([]);
});

test('the Stroop inks reach the 3:1 of large text', () => {
  expect(listLowContrastPairs(Object.values(RUN_COLORS.inks), RUN_COLORS.gradient, 3)).toEqual([]);
});

test.each(Object.entries(LAKE_PALETTES))(
  'text reaches 4.5:1 on the upper sky and the water at %s',
  (_slot, { sky, water }) => {
    expect(listLowContrastPairs([LAKE_OVERLAY_COLORS.text], [sky[0], sky[1], water])).toEqual([]);
  },
);
