import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

/** A platform's means of showing a local PDF or picture at a size that can be read. It has one or both. */
export interface DocumentViewer {
  Frame?: ComponentType<{ uri: string; label: string }>;
  openOutside?: (file: { uri: string; mimeType: string }) => Promise<unknown>;
}

const FLAG_GRANT_READ_URI_PERMISSION = 1;

// Android's web view cannot draw a PDF.
const android: DocumentViewer = {
  openOutside: ({ uri, mimeType }) =>
    startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    }),
};

const ios: DocumentViewer = {
  Frame: ({ uri, label }) => (
    <WebView
      aria-label={label}
      source={{ uri }}
      originWhitelist={['file://*']}
      javaScriptEnabled={false}
      incognito
    />
  ),
};

export const documentViewer = Platform.OS === 'android' ? android : ios;
