import { LIMITS } from '@releve/core';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { useState } from 'react';
import { endSession } from '@/stores/session';
import { App } from '../../App';
import { offerDocument, offerPhoto } from '../../test/files';
import { press, sees } from '../../test/gestures';
import { renderScreen } from '../../test/render';
import { DocumentInput } from './DocumentInput';
import { keepCopy } from './localCopy';

const cached = () => Paths.cache.list().map(({ name }) => name);

function Form() {
  const [value, setValue] = useState(null);
  return <DocumentInput label="Document" value={value} onChange={setValue} />;
}

beforeEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

it('keeps only the file to be sent, and only while its form is open', async () => {
  await renderScreen(Form);
  offerPhoto();
  await press('Choose a photo');
  await sees('IMG_1.HEIC');
  expect(cached()).toEqual(['shrunk.jpeg']);

  offerDocument();
  await press('Choose a file');
  await sees('diploma.pdf');
  expect(cached()).toEqual(['diploma.pdf']);

  await screen.unmountAsync();
  expect(cached()).toEqual([]);
});

it('keeps no file that was turned down', async () => {
  await renderScreen(Form);
  offerDocument({ size: LIMITS.fileBytes + 1 });
  await press('Choose a file');
  await sees(/15 MB at most/);
  offerPhoto().renderAsync.mockRejectedValue(new Error('Not an image'));
  await press('Choose a photo');
  await sees(/cannot be read/);
  expect(cached()).toEqual([]);
});

it('erases leftover documents at the start and at sign-out, and nothing else', async () => {
  function leaveDocuments() {
    keepCopy(new ArrayBuffer(4), 'application/pdf');
    for (const name of ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'fonts']) {
      new Directory(Paths.cache, name).create({ idempotent: true });
      new File(Paths.cache, name, 'sample').write('sample');
    }
  }
  leaveDocuments();
  await renderAsync(<App />);
  await sees('Send me a code');
  expect(cached()).toEqual(['fonts']);

  leaveDocuments();
  await act(async () => endSession());
  expect(cached()).toEqual(['fonts']);
});
