import type { PickedAsset, Upload } from '@/api/upload';

export const prepareUpload = ({ uri, name, file }: PickedAsset): Promise<Upload> =>
  file
    ? Promise.resolve({ uri, name, size: file.size, part: file, transfer: new AbortController() })
    : Promise.reject(new Error('No file'));
