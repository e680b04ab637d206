const escaped = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

const UNSPACED = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}';
const IN_WORD = `(?![${UNSPACED}])[\\p{L}\\p{M}\\p{Nd}]`;

/** For scripts whose names take case endings: what a name loses at its end, and what it may gain. */
const INFLECTIONS: { script: RegExp; lost: RegExp; gained: string }[] = [
  { script: /\p{sc=Cyrillic}$/u, lost: /[аяйь]$/, gained: '[аяйьуюеыи]|[оеё]м|[ое]й|ым' },
  { script: /\p{sc=Devanagari}$/u, lost: /$/, gained: 'जी|ने|को|से|क[ाीे]' },
  {
    script: /\p{sc=Tamil}$/u,
    lost: /[்ு]$/u,
    gained: '[வய]?(?:\\p{M}|(?:ி[னடல]|ு[கடமட]|ை|ோட|ால|க்க)[\\p{L}\\p{M}]*)',
  },
  { script: /\p{sc=Telugu}$/u, lost: /్$/u, gained: '\\p{M}?\\u200C?(?:క[ిు]|తో|న[ిు]|గార|లో)\\p{M}*|\\p{M}' },
  {
    script: /\p{sc=Kannada}$/u,
    lost: /್$/u,
    gained: '\\p{M}?\\u200C?(?:[ನಳರಯ]?(?:ಿ?ಗೆ|ನ್ನು|ಿಂದ|ೊಂದಿಗೆ)|[ನಳರಯ])|\\p{M}',
  },
  {
    script: /\p{sc=Malayalam}$/u,
    lost: /[്ൺ-ൾ]$/u,
    gained: '[്ൺ-ൾ]|[യലനരളണ]?(?:ിന|ുട|്ക്ക|ക്ക|്റെ|െ|ോട|ുമ|ും)[\\p{L}\\p{M}]*',
  },
  { script: /\p{sc=Latin}$/u, lost: /$/, gained: 's|ji' },
];

/** Names that are also everyday words. They count only with their capital, and not at a sentence's start. */
const EVERYDAY = new Set(
  `me my self the and mr mrs dr de da del la van von will may mark hope grace faith joy bill pat sue art june april
   august sunny love baby new old best little вера надежда любовь`.split(/\s+/),
);

const COMBINING = /[\u0300-\u036F]/g;
const LATIN_ACCENTED = Array.from({ length: 0x180 - 0xe0 }, (_, offset) =>
  String.fromCharCode(0xe0 + offset),
);
const plain = (letter: string): string => letter.normalize('NFD').replace(COMBINING, '');
const ACCENTED = new Map(
  Array.from('aceinosuyz', (base) => [
    base,
    `[${base}${LATIN_ACCENTED.filter((other) => plain(other) === base).join('')}]`,
  ]),
);

/** "Zoë" also matches "zoe". */
const withAnyAccents = (text: string): string =>
  Array.from(text, (letter) => ACCENTED.get(plain(letter)) ?? escaped(letter)).join('');

function patternOf(spelling: string): string {
  const inflection =
    spelling.length > 2 ? INFLECTIONS.find(({ script }) => script.test(spelling)) : undefined;
  const stem = inflection ? spelling.replace(inflection.lost, '') : spelling;
  const ending = inflection ? `(?:${inflection.gained})${stem === spelling ? '?' : ''}` : '';
  // One Chinese character is part of too many words to be a name wherever it stands.
  const isUnspaced = new RegExp(`^[${UNSPACED}ー]+$`, 'u').test(spelling);
  const neighbour = isUnspaced ? (spelling.length > 1 ? '(?!)' : '\\p{sc=Han}') : IN_WORD;
  return `(?<!${neighbour})${withAnyAccents(stem)}${ending}(?!${neighbour})`;
}

/** Replaces each of the names, or a part of one, as people type and inflect it, by what `replacement` gives. */
export function replaceNames(
  texts: string[],
  names: string[],
  replacement: (person: number) => string,
): string[] {
  const whole = names.map((name, person) => ({ spelling: name.toLowerCase(), person }));
  const parts = whole.flatMap(({ spelling, person }) =>
    (spelling.match(/[\p{L}\p{M}]{2,}/gu) ?? [])
      .filter((part) => part !== spelling && (part.length > 2 || !/[a-z]/.test(part)))
      .map((part) => ({ spelling: part, person })),
  );
  // Compiling a pattern costs more than all the rest, so only names that may be there get one.
  const haystack = plain(texts.join('\n').toLowerCase());
  const spellings = [...whole.toSorted((a, b) => b.spelling.length - a.spelling.length), ...parts].filter(
    ({ spelling }) =>
      /\p{L}/u.test(spelling) &&
      haystack.includes(plain(spelling.slice(0, Math.max(spelling.length - 1, 1)))),
  );
  if (!spellings.length) return texts;

  const pattern = new RegExp(spellings.map(({ spelling }) => `(${patternOf(spelling)})`).join('|'), 'giu');
  return texts.map((text) =>
    text.replace(pattern, (found, ...groups: unknown[]) => {
      const named = spellings[groups.findIndex((group) => group !== undefined)];
      const before = text.slice(0, groups[spellings.length] as number);
      const isWord = found === found.toLowerCase() || /(^|[.!?\n\d])\s*$/.test(before.slice(-4));
      return !named || (EVERYDAY.has(named.spelling) && isWord) ? found : replacement(named.person);
    }),
  );
}
