export const keepCopy = (bytes: ArrayBuffer, mimeType: string) =>
  URL.createObjectURL(new Blob([bytes], { type: mimeType }));

export const discardCopy = (uri: string) => URL.revokeObjectURL(uri);

/** A browser's copies are in memory, and go with the page. */
export const discardAllCopies = () => undefined;
