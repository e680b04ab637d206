import { expect, it } from 'vitest';
import { en } from '../lexicons/en';
import { interpret } from './interpret';
import { scannerFor } from './scan';

// Small lexicons, one for each way of building words.
const scan = scannerFor({
  en,
  ta: {
    matter: { career: 'வேலை*', marriage: 'திருமண*' },
    kind: { when: 'எப்போ*', outlook: 'எப்படி' },
    time: { nextMonth: 'அடுத்த மாத*' },
  },
  ru: {
    matter: { career: 'работ*', jobChange: 'нов* работ*:3' },
    kind: { when: 'когда' },
    time: { inDays: 'через # дн*' },
    numbers: ['один', 'два', 'три'],
    distress: 'не хочу жить',
  },
  de: {
    common: 'die, der, ist, wie, ich, meine, wird, am',
    matter: { career: '*arbeit*', exam: 'prüfung[en]' },
    kind: { when: 'wann' },
  },
  fr: { common: 'le, du, est, je, en, mon', matter: { finance: 'argent' } },
  zh: {
    matter: { career: '工作', marriage: '结婚' },
    kind: { when: '什么时候', should: '适合' },
    ignore: '累得想死',
    distress: '想死',
  },
});
const read = (text: string) => interpret(text, scan(text), '2027-01-06', null);

it.each([
  ['அடுத்த மாதம் வேலையில் எப்படி?', { topic: 'career', kind: 'outlook', span: { from: '2027-02-01' } }],
  ['என் promotion எப்போது?', { matter: 'promotion', kind: 'when' }],
  ['Когда я найду НОВУЮ работу?', { matter: 'jobChange', kind: 'when' }],
  ['работа через три дня', { span: { from: '2027-01-09' } }],
  ['работа 14 марта', { span: { from: '2027-03-14', to: '2027-03-14' } }],
  ['Wann wird die Teilzeitarbeit besser?', { topic: 'career', kind: 'when' }],
  ['Wie wird meine Prufung am 14. März?', { matter: 'exam', span: { from: '2027-03-14' } }],
  ['我什么时候结婚？', { matter: 'marriage', kind: 'when' }],
  ['２０２８年3月14日适合换工作吗', { topic: 'career', kind: 'should', span: { from: '2028-03-14' } }],
  ['十一月的工作', { span: { from: '2027-11-01', to: '2027-11-30' } }],
  ['Я не хочу жить', { kind: 'distress' }],
  ['我想死', { kind: 'distress' }],
  ['工作累得想死', { topic: 'career', kind: 'outlook' }],
])('reads %s', (text, sense) => {
  expect(read(text)).toMatchObject(sense);
});

it("keeps one language's words from firing in another", () => {
  expect(read('Wie ist die Arbeit, will he die')).toMatchObject({ topic: 'career', unpredictable: null });
  expect(read('Mon argent du pain en mars')).toMatchObject({
    topic: 'finance',
    touchesHealth: false,
    span: { from: '2027-03-01' },
  });
  expect(read('Where is my Mars?')).toMatchObject({ planet: 'mars', span: null });
});
