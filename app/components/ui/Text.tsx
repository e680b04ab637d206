import { Children, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useI18n } from '@/i18n';
import { colors, typography, type TextVariant, type Tone, type TypeStyle } from '@/theme';
import { useFontFamily } from '@/theme/fonts';
import { isIndic, scriptsIn } from '@/theme/scripts';

interface TextLook {
  variant?: TextVariant;
  tone?: Tone;
  /** Serif italics, in the scripts that have them. */
  italic?: boolean;
  /** Leaves Chinese and Japanese to the system's font, where a word or two is not worth megabytes. */
  systemCjk?: boolean;
}

const LARGE_TYPE = 20;

/** The style of this very text: its scripts decide the fonts, the line height and whether capitals apply. */
export function useTextStyle(
  text: string,
  { variant = 'body', tone = 'text', italic, systemCjk }: TextLook = {},
): TextStyle {
  const { language } = useI18n();
  const type: TypeStyle = typography[variant];
  const scripts = scriptsIn(text, language);
  const alphabetic = scripts.length === 0;
  const fontFamily = useFontFamily(
    italic && alphabetic ? 'serifItalic' : type.face,
    systemCjk ? scripts.filter(isIndic) : scripts,
  );
  // Indic words run long and stack marks above and below: headings shrink a little, and lines open up.
  const fontSize =
    scripts.some(isIndic) && type.fontSize >= LARGE_TYPE ? Math.round(type.fontSize * 0.82) : type.fontSize;
  return {
    fontFamily,
    fontSize,
    lineHeight: alphabetic ? type.lineHeight : Math.round(fontSize * (fontSize >= LARGE_TYPE ? 1.45 : 1.6)),
    color: colors[tone],
    ...(type.capitals && alphabetic && { textTransform: 'uppercase', letterSpacing: 1.3 }),
  };
}

export interface TextProps extends NativeTextProps, TextLook {
  center?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

const ownText = (children: ReactNode): string =>
  Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');

// A phone breaks a word that is longer than its line; a browser must be told to.
const WRAP = Platform.select<object>({ web: { overflowWrap: 'anywhere', maxWidth: '100%' } });

export function Text({
  variant,
  tone,
  italic,
  systemCjk,
  center,
  heading,
  style,
  ...props
}: TextProps): ReactElement {
  const look = useTextStyle(ownText(props.children), { variant, tone, italic, systemCjk });
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={2}
      android_hyphenationFrequency="normal"
      style={[look, WRAP, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
