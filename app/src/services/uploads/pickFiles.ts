import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { FileStore } from '../fileStore';

export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** Reads the size from the app's copy, since a picker can report that of the original. */
async function describeFile(
  fileStore: FileStore,
  uri: string,
  name?: string | null,
): Promise<PickedFile> {
  const { size } = await fileStore.createFormPart(uri);
  return { uri, name: name ?? uri.slice(uri.lastIndexOf('/') + 1), sizeBytes: size };
}

/** Offers every file, because iOS and Android know no media type for MKV, ASS or LRC. */
export async function pickDocument(fileStore: FileStore): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const asset = assets?.at(0);
  return asset && describeFile(fileStore, asset.uri, asset.name);
}

async function pickFromLibrary(
  fileStore: FileStore,
  options: ImagePickerOptions,
): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync(options);
  return Promise.all(
    (assets ?? []).map((asset) => describeFile(fileStore, asset.uri, asset.fileName)),
  );
}

export async function pickLibraryVideo(fileStore: FileStore): Promise<PickedFile | undefined> {
  return (await pickFromLibrary(fileStore, { mediaTypes: ['videos'] })).at(0);
}

export function pickImages(fileStore: FileStore, maxCount: number): Promise<PickedFile[]> {
  return pickFromLibrary(fileStore, {
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    // The server does not read HEIC. The mode converts it on iOS, and a quality below 1 on Android.
    preferredAssetRepresentationMode: RepresentationMode.Compatible,
    quality: 0.8,
  });
}
