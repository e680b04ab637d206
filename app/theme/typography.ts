export type Face = 'sans' | 'sansBold' | 'serif' | 'serifItalic';

export interface TypeStyle {
  face: Face;
  fontSize: number;
  lineHeight: number;
  /** Spaced capitals, in the scripts that have them. */
  capitals?: boolean;
}

export const typography = {
  hero: { face: 'serif', fontSize: 36, lineHeight: 44 },
  display: { face: 'serif', fontSize: 32, lineHeight: 40 },
  title: { face: 'serif', fontSize: 24, lineHeight: 30 },
  heading: { face: 'serif', fontSize: 20, lineHeight: 26 },
  subheading: { face: 'sansBold', fontSize: 16, lineHeight: 22 },
  /** At 16, a phone's browser does not zoom in on a field. */
  input: { face: 'sans', fontSize: 16, lineHeight: 22 },
  body: { face: 'sans', fontSize: 15, lineHeight: 22 },
  strong: { face: 'sansBold', fontSize: 15, lineHeight: 22 },
  small: { face: 'sans', fontSize: 13, lineHeight: 19 },
  smallStrong: { face: 'sansBold', fontSize: 13, lineHeight: 19 },
  caption: { face: 'sans', fontSize: 12, lineHeight: 16 },
  tag: { face: 'sansBold', fontSize: 11, lineHeight: 15 },
  label: { face: 'sansBold', fontSize: 11, lineHeight: 16, capitals: true },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typography;
