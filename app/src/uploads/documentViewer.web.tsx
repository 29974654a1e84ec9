import type { DocumentViewer } from './documentViewer';

export const documentViewer: DocumentViewer = {
  Frame: ({ uri, label }) => <iframe src={uri} title={label} style={{ flex: 1, border: 0 }} />,
  openOutside: ({ uri }) => Promise.resolve(window.open(uri)),
};
