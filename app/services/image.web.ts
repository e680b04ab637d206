import type { View } from 'react-native';
import { PNG, type ImageOutcome } from './imageFile';

// The browser reads a download's address some time after the click.
const DOWNLOAD_GRACE_MS = 60_000;

// Safari on a phone leaves a larger canvas blank.
const MOST_PIXELS = 16_000_000;

/** Calls view-shot's own browser engine, since view-shot cannot set the scale. It is fetched on first use. */
async function capture(view: View, name: string): Promise<File> {
  const { default: html2canvas } = await import('html2canvas');
  await document.fonts.ready;
  const element = view as unknown as HTMLElement;
  const scale = Math.min(2, Math.sqrt(MOST_PIXELS / (element.offsetWidth * element.offsetHeight)));
  // The text is measured in a copy of the page, which loads its fonts anew.
  const onclone = ({ fonts }: Document) => Promise.allSettled(Array.from(fonts, (font) => font.load()));
  const canvas = await html2canvas(element, { scale, logging: false, onclone });
  const picture = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, PNG));
  if (!picture) throw new Error('The canvas could not be encoded.');
  return new File([picture], `${name}.png`, { type: PNG });
}

function download(file: File): ImageOutcome {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  return 'saved';
}

export async function saveImage(view: View, name: string): Promise<ImageOutcome> {
  return download(await capture(view, name));
}

/** Downloads where the browser has no share sheet, or refuses to open it. */
export async function shareImage(view: View, name: string): Promise<ImageOutcome> {
  const file = await capture(view, name);
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  return navigator.share({ files: [file] }).then(
    () => 'shared',
    (error: Error) => (error.name === 'AbortError' ? 'cancelled' : download(file)),
  );
}

/** A browser keeps no copy of what it shared. */
export function forgetSharedImages(): void {}
