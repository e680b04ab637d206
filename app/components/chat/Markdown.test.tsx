import { render, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { Markdown, plainText } from './Markdown';
import { closeOpenMarks } from './openMarks';

const word = fc.constantFrom('Saturn', 'helps', 'வேலை', 'until', 'March');
const phrase = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
const span = fc.oneof(
  phrase,
  ...['**$**', '*$*', '_$_', '`$`', '[$](https://example.org/a)', '![$](https://example.org/a.png)'].map(
    (form) => phrase.map((text) => form.replace('$', text)),
  ),
);
const block = fc
  .tuple(fc.constantFrom('', '- ', '* ', '## ', '> '), fc.array(span, { minLength: 1, maxLength: 4 }))
  .map(([mark, spans]) => mark + spans.join(' '));
const answer = fc.array(block, { minLength: 1, maxLength: 3 }).map((blocks) => blocks.join('\n\n'));

test('no mark or address shows, wherever an answer is cut', () => {
  fc.assert(
    fc.property(answer, (text) => {
      for (let end = 0; end <= text.length; end++) {
        expect(plainText(closeOpenMarks(text.slice(0, end)))).not.toMatch(/[*_`#>[\]()]|http/);
      }
    }),
  );
});

test('HTML stays text, a link is only its words, and an image is nothing', () => {
  const text = '<b>Hi</b> [there](https://example.org) ![x](https://example.org/x.png)';
  render(<Markdown text={text} unfinished={false} />);
  expect(screen.getByText('<b>Hi</b> there')).toBeTruthy();
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/example\.org|Image|onPress/);
});

test('copied text keeps its paragraphs and lists', () => {
  expect(plainText('**Yes.** Go.\n\n- One\n- Two\n\nBye')).toBe('Yes. Go.\n\n• One\n• Two\n\nBye');
});

test('a bold Chinese sentence closes although no space follows it', () => {
  expect(plainText('**时机有利。**请看**土星**。**慢慢来！**好')).toBe('时机有利。请看土星。慢慢来！好');
});
