import { attempt } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { OutsideFile } from '../files/types';

/** Where each picker leaves its copies, in a phone's cache. */
const COPY_FOLDERS = ['DocumentPicker', 'ImagePicker'];

async function pickDocument(): Promise<OutsideFile | null> {
  // iOS may delete its own copy a minute after the pick. Android would make one on the main thread.
  const isOwnCopy = Platform.OS === 'ios';
  // No filter by type: systems label .mkv, .srt and .smi files inconsistently, and would grey them out.
  // No base64: it would hold a whole film in memory.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: isOwnCopy, base64: false });
  const picked = assets?.[0];
  if (!picked) return null;
  return { name: picked.name, uri: picked.uri, size: picked.size ?? 0, isOwnCopy };
}

/** Asks for a film in the system file browser. Null when the learner cancels. */
export const pickVideoFile: () => Promise<OutsideFile | null> = pickDocument;

/** Asks for subtitles in the system file browser. Null when the learner cancels. */
export const pickSubtitleFile: () => Promise<OutsideFile | null> = pickDocument;

/** Asks for a film in the photo library, which needs no permission. Null when the learner cancels. */
export async function pickVideoFromLibrary(): Promise<OutsideFile | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['videos'] });
  const picked = assets?.[0];
  if (!picked) return null;
  return {
    name: picked.fileName ?? (picked.mimeType === 'video/quicktime' ? 'Video.mov' : 'Video.mp4'),
    uri: picked.uri,
    size: picked.fileSize ?? 0,
    isOwnCopy: Platform.OS !== 'web',
  };
}

/** Frees the space of films that were picked and never imported. Call it at launch, before any pick. */
export function clearPickedCopies(): void {
  if (Platform.OS === 'web') return;
  // Deleting a folder that is not there throws.
  for (const name of COPY_FOLDERS) attempt(() => new Directory(Paths.cache, name).delete());
}
