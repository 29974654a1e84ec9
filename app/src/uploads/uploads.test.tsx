import { LIMITS, MINUTE_MS } from '@releve/core';
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { submitCertification } from '@/api/certifications';
import { server } from '../../test/fakeServer';
import { offerDocument, offerPhoto } from '../../test/files';
import { press } from '../../test/gestures';
import { renderScreen, signInAs } from '../../test/render';
import { partsOf } from '../../test/routeCheck';
import { DocumentInput } from './DocumentInput';
import { pickDocument } from './pickers';
import { prepareUpload } from './prepareUpload';

async function choose(button) {
  const onChange = jest.fn();
  await renderScreen(() => <DocumentInput label="Document" value={null} onChange={onChange} />);
  await press(button);
  await act(async () => undefined);
  return onChange;
}

describe('choosing a file', () => {
  it('turns a 20 MB HEIC into a small JPEG', async () => {
    const { resize } = offerPhoto();
    const onChange = await choose('Choose a photo');
    expect(resize).toHaveBeenCalledWith({ width: 2400 });
    expect(onChange.mock.lastCall[0]).toMatchObject({
      size: 1000,
      part: { uri: expect.stringMatching(/shrunk\.jpeg$/), type: 'image/jpeg' },
    });
  });

  it('converts a picture that comes from the file picker too, by its longer side', async () => {
    const { resize } = offerPhoto({ width: 3024, height: 4032 });
    offerDocument({ name: 'heic-in-disguise.jpg', mimeType: 'image/jpeg' });
    const onChange = await choose('Choose a file');
    expect(resize).toHaveBeenCalledWith({ height: 2400 });
    expect(onChange.mock.lastCall[0].part.uri).toMatch(/shrunk\.jpeg$/);
  });

  it('neither enlarges a small PNG nor takes away its transparency', async () => {
    const { resize } = offerPhoto({ fileName: 'scan.png', mimeType: 'image/png', width: 800, height: 600 });
    const onChange = await choose('Choose a photo');
    expect(resize).not.toHaveBeenCalled();
    expect(onChange.mock.lastCall[0].part.type).toBe('image/png');
  });

  it('takes a PDF of exactly the limit as it is', async () => {
    const { uri } = offerDocument({ size: LIMITS.fileBytes });
    const onChange = await choose('Choose a file');
    expect(onChange.mock.lastCall[0].part).toEqual({ uri, name: 'diploma.pdf', type: 'application/pdf' });
  });

  it('refuses one byte more, naming the limit', async () => {
    offerDocument({ size: LIMITS.fileBytes + 1 });
    const onChange = await choose('Choose a file');
    expect(await screen.findByText(/15 MB at most/)).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });

  it('says when a picture cannot be read', async () => {
    offerPhoto().renderAsync.mockRejectedValue(new Error('Not an image'));
    const onChange = await choose('Choose a photo');
    expect(await screen.findByText(/cannot be read/)).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });

  it('changes nothing when the picker is closed', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    const onChange = await choose('Choose a file');
    expect(onChange).not.toHaveBeenCalled();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('sends the file last, by its address, with the time that its size needs on a slow uplink', async () => {
  signInAs();
  server.on('POST /me/certifications', { items: [] });
  const { uri } = offerDocument({ size: LIMITS.fileBytes });
  const details = { disciplines: ['yoga', 'aqua'], number: '12', issuer: 'Sample', expiresOn: '2099-12-31' };
  await submitCertification(details, await prepareUpload(await pickDocument()), jest.fn());

  const [call] = server.calls('POST /me/certifications');
  expect(Object.entries(partsOf(call))).toEqual([
    ...Object.entries({ ...details, disciplines: 'yoga,aqua' }),
    ['file', { uri, name: 'diploma.pdf', type: 'application/pdf' }],
  ]);
  expect(call.config.timeout).toBeGreaterThan(10 * MINUTE_MS);
});
