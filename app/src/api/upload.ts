/** What a system picker hands over. Only browsers give a `file`. */
export interface PickedAsset {
  uri: string;
  name: string;
  mimeType: string | undefined;
  file: File | undefined;
}

/** A file ready to be sent. */
export interface Upload {
  name: string;
  size: number;
  /** Where it can be previewed. */
  uri: string;
  /** The multipart value: phones stream a file from its address, browsers take a blob. */
  part: Blob | { uri: string; name: string; type: string };
}
