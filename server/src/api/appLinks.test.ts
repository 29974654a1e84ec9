import { expect, test } from 'vitest';
import { useTestApp } from '../../test/app';
import { readSettings } from '../config/settings';
import { buildServer } from './server';

const app = useTestApp();

const fingerprintOf = (byte: string) => Array(32).fill(byte).join(':');
const IOS = { IOS_APP_ID: 'SAMPLE1234.org.example.releve' };
const ANDROID = {
  ANDROID_APP_ID: 'org.example.releve',
  ANDROID_CERT_SHA256: `${fingerprintOf('AB')}, ${'cd'.repeat(32)}`,
};

async function wellKnown(name: string, variables: NodeJS.ProcessEnv) {
  const server = await buildServer(app.services, readSettings(variables));
  const answer = await server.inject(`/.well-known/${name}`);
  await server.close();
  expect(answer.headers['content-type']).toMatch(/^application\/json/);
  return { status: answer.statusCode, body: answer.json() };
}

test('gives the iOS app the pages under /app, and no others', async () => {
  const details = [{ appIDs: [IOS.IOS_APP_ID], components: [{ '/': '/app' }, { '/': '/app/*' }] }];
  expect(await wellKnown('apple-app-site-association', IOS)).toEqual({
    status: 200,
    body: { applinks: { details } },
  });
});

test('names the Android app’s certificates, as keytool or apksigner printed them', async () => {
  const target = {
    namespace: 'android_app',
    package_name: 'org.example.releve',
    sha256_cert_fingerprints: [fingerprintOf('AB'), fingerprintOf('CD')],
  };
  expect(await wellKnown('assetlinks.json', ANDROID)).toEqual({
    status: 200,
    body: [{ relation: ['delegate_permission/common.handle_all_urls'], target }],
  });
});

test('has no file for a platform that is not set up', async () => {
  expect(await wellKnown('assetlinks.json', IOS)).toMatchObject({ status: 404 });
  expect(await wellKnown('apple-app-site-association', ANDROID)).toMatchObject({ status: 404 });
});

test.each([
  ['IOS_APP_ID must', { IOS_APP_ID: 'org.example.releve' }],
  ['ANDROID_APP_ID must', { ...ANDROID, ANDROID_APP_ID: 'Relève' }],
  ['ANDROID_CERT_SHA256 must', { ...ANDROID, ANDROID_CERT_SHA256: 'AB:CD' }],
  ['ANDROID_CERT_SHA256 must', { ...ANDROID, ANDROID_CERT_SHA256: ',' }],
  ['ANDROID_APP_ID needs', { ...ANDROID, ANDROID_CERT_SHA256: '' }],
  ['ANDROID_CERT_SHA256 needs', { ...ANDROID, ANDROID_APP_ID: '' }],
])('says "%s" when given %j', (message, variables) => {
  expect(() => readSettings(variables)).toThrow(message);
});
