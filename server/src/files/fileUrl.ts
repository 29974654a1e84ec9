export const fileUrlOf = (fileId: string) => `/files/${fileId}`;

export const photoUrlOf = (photoId: string | null) => (photoId === null ? null : fileUrlOf(photoId));
