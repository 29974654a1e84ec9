import type { ComponentType } from 'react';

/** A platform's means of showing a local PDF or picture at a size that can be read. It has one or both. */
export interface DocumentViewer {
  Frame?: ComponentType<{ uri: string; label: string }>;
  openOutside?: (file: { uri: string; mimeType: string }) => Promise<unknown>;
}
