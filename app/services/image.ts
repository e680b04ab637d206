import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { PNG, type ImageOutcome } from './imageFile';

// Android's and iOS's codes for a folder picker that the user closed.
const PICKER_CLOSED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared-images');

async function capture(view: View): Promise<Uint8Array> {
  // iOS's default way of drawing leaves a view blank when it is much larger than the screen.
  const shot = new File(await captureRef(view, { format: 'png', useRenderInContext: true }));
  const bytes = await shot.bytes();
  shot.delete();
  return bytes;
}

function freeName(folder: Directory, name: string): string {
  const taken = new Set(folder.list().map((entry) => entry.name));
  let candidate = `${name}.png`;
  for (let copy = 2; taken.has(candidate); copy++) candidate = `${name}-${copy}.png`;
  return candidate;
}

/** Saves a picture of the view in a folder that the user picks, and replaces nothing there. */
export async function saveImage(view: View, name: string): Promise<ImageOutcome> {
  const bytes = await capture(view);
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (!PICKER_CLOSED.includes(error.code ?? '')) throw error;
  });
  if (!folder) return 'cancelled';
  folder.createFile(freeName(folder, name), PNG).write(bytes);
  return 'saved';
}

/** The file outlives the share sheet, since the chosen app may read it later. */
export async function shareImage(view: View, name: string): Promise<ImageOutcome> {
  const bytes = await capture(view);
  forgetSharedImages();
  const folder = sharedFolder();
  folder.create();
  const file = folder.createFile(`${name}.png`, PNG);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: PNG, UTI: 'public.png' });
  return 'shared';
}

export function forgetSharedImages(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
