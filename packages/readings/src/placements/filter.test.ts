import fc from 'fast-check';
import { expect, test } from 'vitest';
import { GROUNDS } from '../../test/placements/grounds';
import { streamed } from '../../test/placements/trial';
import { placementFilter } from './filter';

const shown = (text, grounds = GROUNDS) => streamed(text, grounds, () => 1).shown;

test('holds text only from the first planet, sign or house word to the end of its sentence', () => {
  const filter = placementFilter(GROUNDS);

  expect(filter.push('Yes, go')).toEqual([{ type: 'delta', text: 'Yes, go' }]);
  expect(filter.push(' on. Happily, Sat')).toEqual([{ type: 'delta', text: ' on. Happily, ' }]);
  expect(filter.push('urn is in Pisces')).toEqual([]);
  expect(filter.push('. Be sat')).toEqual([{ type: 'delta', text: 'Saturn is in Pisces. Be ' }]);
  expect(filter.push('isfied')).toEqual([{ type: 'delta', text: 'satisfied' }]);
});

test('takes back the opening of a dropped sentence, and never sends its claim', () => {
  const { edits, sent, shown } = streamed('Yes. Sadly, Saturn is in Leo. Go on.', GROUNDS, () => 3);

  expect(shown).toBe('Yes. Go on.');
  expect(sent).not.toMatch(/Saturn|Leo/);
  expect(edits).toContainEqual({ type: 'retract', text: ' Sadly, ' });
});

test.each([
  ['One.\n\nSaturn is in Leo. Two.', 'One.\n\nTwo.'],
  ['- One\n- Saturn is in Leo\n- Two', '- One\n- Two'],
  ['1. Saturn is in Leo. Two.\n2. Three.', '1. Two.\n2. Three.'],
  ['**Saturn is in Leo.** Two.', 'Two.'],
  ['One. Saturn, e.g. at 3.5°, is in Leo', 'One.'],
  ['Saturn is in Leo. Mars is in Virgo.', ''],
])('leaves tidy Markdown: %j', (text, left) => expect(shown(text)).toBe(left));

test('knows the danda and the Chinese stop', () => {
  expect(shown('हाँ। शनि सिंह में है। आगे बढ़ें।', { ...GROUNDS, language: 'hi' })).toBe('हाँ। आगे बढ़ें।');
  expect(shown('可以。土星在狮子座。请继续。', { ...GROUNDS, language: 'zh' })).toBe('可以。请继续。');
});

test('gives the same text however it is cut up', () => {
  const words =
    'Saturn|Moon|is in|Leo|Pisces|your|5th|house|.|!|\n|- |**|e.g.|3.5|and|,|until|3 June|it|。|土星|在|🌙'.split(
      '|',
    );
  const texts = fc.array(fc.tuple(fc.constantFrom(...words), fc.constantFrom(' ', ' ', '')), {
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(
      texts,
      fc.infiniteStream(fc.integer({ min: 1, max: 9 })),
      fc.constantFrom('en', 'zh'),
      (parts, sizes, language) => {
        const text = parts.flat().join('');
        const grounds = { ...GROUNDS, language };
        expect(streamed(text, grounds, () => sizes.next().value).shown).toBe(
          streamed(text, grounds, () => text.length).shown,
        );
      },
    ),
    { numRuns: 500 },
  );
});
