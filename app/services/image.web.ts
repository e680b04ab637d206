import type { View } from 'react-native';
import { PNG, type ImageOutcome } from './imageFile';

// The browser reads a download's address some time after the click.
const DOWNLOAD_GRACE_MS = 60_000;

async function capture(view: View, name: string): Promise<File> {
  // Fetched on first use: it is a fifth of a megabyte that most visits never need.
  const { captureRef } = await import('react-native-view-shot');
  await document.fonts.ready;
  const picture = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
  return new File([await picture.blob()], `${name}.png`, { type: PNG });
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
