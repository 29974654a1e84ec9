import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedAsset } from '@/api/upload';

/** Opens a system picker, which needs no permission. Null when the user backs out. */
export type Picker = () => Promise<PickedAsset | null>;

export const pickPhoto: Picker = async () => {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'photo',
    mimeType: asset.mimeType ?? 'image/jpeg',
    file: asset.file,
  };
};

export const pickDocument: Picker = async () => {
  const asset = (await getDocumentAsync({ type: ['application/pdf', 'image/*'], base64: false })).assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name, mimeType: asset.mimeType, file: asset.file } : null;
};
