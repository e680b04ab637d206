import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansKannada_400Regular } from '@expo-google-fonts/noto-sans-kannada/400Regular';
import { NotoSansKannada_600SemiBold } from '@expo-google-fonts/noto-sans-kannada/600SemiBold';
import { NotoSansMalayalam_400Regular } from '@expo-google-fonts/noto-sans-malayalam/400Regular';
import { NotoSansMalayalam_600SemiBold } from '@expo-google-fonts/noto-sans-malayalam/600SemiBold';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_600SemiBold } from '@expo-google-fonts/noto-sans-tamil/600SemiBold';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_600SemiBold } from '@expo-google-fonts/noto-sans-telugu/600SemiBold';
import { NotoSerif_400Regular } from '@expo-google-fonts/noto-serif/400Regular';
import { NotoSerif_400Regular_Italic } from '@expo-google-fonts/noto-serif/400Regular_Italic';
import { FontDisplay, loadAsync } from 'expo-font';
import { useEffect, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { isIndic, type Script } from './scripts';
import type { Face } from './typography';

// Chinese and Japanese have one weight each, since a weight is 5 to 10 MB.
const FILES = {
  sans: Manrope_400Regular,
  sansBold: Manrope_600SemiBold,
  serif: NotoSerif_400Regular,
  serifItalic: NotoSerif_400Regular_Italic,
  devanagari: NotoSansDevanagari_400Regular,
  devanagariBold: NotoSansDevanagari_600SemiBold,
  tamil: NotoSansTamil_400Regular,
  tamilBold: NotoSansTamil_600SemiBold,
  telugu: NotoSansTelugu_400Regular,
  teluguBold: NotoSansTelugu_600SemiBold,
  kannada: NotoSansKannada_400Regular,
  kannadaBold: NotoSansKannada_600SemiBold,
  malayalam: NotoSansMalayalam_400Regular,
  malayalamBold: NotoSansMalayalam_600SemiBold,
  chinese: NotoSansSC_400Regular,
  japanese: NotoSansJP_400Regular,
};
type Font = keyof typeof FILES;

// The prefix keeps "serif" apart from the browser's own family of that name.
const familyOf = (font: Font): string => `app-${font}`;

const requests = new Map<Font, Promise<void>>();
const loaded = new Set<Font>();
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function load(font: Font): Promise<void> {
  let request = requests.get(font);
  if (!request) {
    const source = Platform.OS === 'web' ? { uri: FILES[font], display: FontDisplay.SWAP } : FILES[font];
    request = loadAsync(familyOf(font), source).then(
      () => {
        loaded.add(font);
        listeners.forEach((listener) => listener());
      },
      // The system's font stands in, and the next text that needs this one asks again.
      () => void requests.delete(font),
    );
    requests.set(font, request);
  }
  return request;
}

/** The faces of nearly every screen. */
export async function loadMainFonts(): Promise<void> {
  await Promise.all([load('sans'), load('sansBold'), load('serif')]);
}

/**
 * A browser takes a list of families and swaps each in as it arrives. A phone takes one, which must be loaded, and
 * draws the characters that it lacks in the system's fonts.
 */
function familyFor([face, ...others]: [Face, ...Font[]]): string | undefined {
  if (Platform.OS === 'web') {
    const standIn = face.startsWith('serif') ? 'Georgia, serif' : 'system-ui, sans-serif';
    return [...[face, ...others].map(familyOf), standIn].join(', ');
  }
  const font = others[0] ?? face;
  return loaded.has(font) ? familyOf(font) : undefined;
}

/** The `fontFamily` for a face and the scripts of a text. Each font is fetched when a text first needs it. */
export function useFontFamily(face: Face, scripts: Script[]): string | undefined {
  const fonts: [Face, ...Font[]] = [
    face,
    ...scripts.map((script): Font => (face !== 'sans' && isIndic(script) ? `${script}Bold` : script)),
  ];
  const wanted = fonts.join();
  useEffect(() => {
    for (const font of wanted.split(',')) void load(font as Font);
  }, [wanted]);
  return useSyncExternalStore(subscribe, () => familyFor(fonts));
}

/** Resolves when every font asked for so far has arrived or failed, so that a picture of the text can be taken. */
export async function fontsSettled(): Promise<void> {
  await Promise.all(requests.values());
}
