import {describe, expect, it} from 'vitest';
import {palettes, type ColorName} from '../../src/theme/tokens';

/** WCAG 2 relative luminance of `#rrggbb`. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PAGE_SURFACES: ColorName[] = ['background', 'card', 'input'];

const SURFACES_BY_TEXT: [ColorName, ColorName[]][] = [
  ['text', PAGE_SURFACES],
  ['secondaryText', [...PAGE_SURFACES, 'primarySurface', 'neutralSurface']],
  ['primaryText', [...PAGE_SURFACES, 'primarySurface']],
  ['neutralText', ['neutralSurface']],
  ['successText', [...PAGE_SURFACES, 'successSurface']],
  ['warningText', [...PAGE_SURFACES, 'warningSurface']],
  ['dangerText', [...PAGE_SURFACES, 'dangerSurface']],
  [
    'onFill',
    [
      'primary',
      'hero',
      'heroInset',
      'successFill',
      'warningFill',
      'dangerFill',
      'neutralFill',
    ],
  ],
];

describe.each(Object.entries(palettes))('the %s palette', (_scheme, colors) => {
  it.each(SURFACES_BY_TEXT)(
    'gives %s a contrast of 4.5 on its surfaces',
    (text, surfaces) => {
      expect(
        surfaces.filter(
          surface => getContrastRatio(colors[text], colors[surface]) < 4.5,
        ),
      ).toEqual([]);
    },
  );
});
