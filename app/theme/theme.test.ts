import { colors, gradients } from './colors';
import { scriptsIn } from './scripts';

// WCAG 2.2's relative luminance and contrast ratio.
function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}
const contrast = (light, dark) => (luminance(light) + 0.05) / (luminance(dark) + 0.05);

test.each(['text', 'muted', 'lavender', 'gold', 'green', 'amber', 'red'])(
  '%s text reads on every ground',
  (tone) => {
    for (const ground of ['page', 'panel', 'surface', 'raised']) {
      expect(contrast(colors[tone], colors[ground])).toBeGreaterThanOrEqual(4.5);
    }
  },
);

test("the main button's label reads at both ends of its gradient", () => {
  for (const gold of gradients.gold) expect(contrast(gold, colors.onGold)).toBeGreaterThanOrEqual(4.5);
});

test.each([
  ['Карьера and café', 'en', []],
  ['शादी कब होगी, அம்மா?', 'en', ['devanagari', 'tamil']],
  ['土星', 'en', ['chinese']],
  ['土星', 'ja', ['japanese']],
  ['転職すべきですか', 'zh', ['japanese']],
  ['我该换工作吗', 'ja', ['chinese']],
])('%s in the %s app needs the fonts %j', (text, language, scripts) => {
  expect(scriptsIn(text, language)).toEqual(scripts);
});
