import type { PickedAsset, Upload } from '@/api/upload';

export const prepareUpload = ({ uri, name, file }: PickedAsset): Promise<Omit<Upload, 'transfer'>> =>
  file ? Promise.resolve({ uri, name, size: file.size, part: file }) : Promise.reject(new Error('No file'));
