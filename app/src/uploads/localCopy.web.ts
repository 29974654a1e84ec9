export const keepCopy = (bytes: ArrayBuffer, mimeType: string) =>
  URL.createObjectURL(new Blob([bytes], { type: mimeType }));

export const discardCopy = (uri: string) => URL.revokeObjectURL(uri);
