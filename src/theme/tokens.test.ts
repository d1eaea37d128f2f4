import { colors, gradients, tones } from './tokens';

function calculateLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrast(foreground: string, background: string): number {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('contrast', () => {
  it.each(Object.entries(tones))(
    'is at least 7:1 in the %s tone',
    (_name, { foreground, background }) => {
      expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(7);
    },
  );

  it.each(['text', 'primary', 'success', 'danger', 'warning'])(
    'is at least 7:1 for %s text on each surface',
    colorName => {
      const surfaces = [colors.page, colors.card, colors.muted, colors.primaryTint];
      const ratios = surfaces.map(surface => calculateContrast(colors[colorName], surface));
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(7);
    },
  );

  it.each([
    ['a badge', colors.inverse, colors.badge, 7],
    ["an elder's placeholder", colors.textSecondary, colors.card, 7],
    ['elder text on the wash', colors.text, colors.washBlue, 7],
    ['text on the elder hero', colors.inverse, gradients.elderHero[1], 7],
    ['text on the hero', colors.inverse, gradients.hero[1], 4.5],
    ['secondary text on the wash', colors.textSecondary, colors.washBlue, 4.5],
    ['a placeholder', colors.textPlaceholder, colors.card, 4.5],
    ['a field outline', colors.controlBorder, colors.page, 3],
  ])('is sufficient for %s', (_name, foreground, background, minimumRatio) => {
    expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(minimumRatio);
  });
});
