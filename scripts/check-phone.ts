// Builds all that can be built of the phone app without Apple's or Google's SDK, and checks what it asks for.
import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP_PATH } from '@releve/core';
import { glob } from 'tinyglobby';
import { EXPO_ENV, ROOT, run } from './programs';

const APP = join(ROOT, 'app');
const SETTINGS = {
  SERVER_URL: 'https://releve.example.org',
  APP_ID: 'org.example.check',
  APPLE_TEAM_ID: 'SAMPLE1234',
  BUILD_NUMBER: '42',
  GOOGLE_MAPS_IOS_KEY: 'sample-ios-key',
  GOOGLE_MAPS_ANDROID_KEY: 'sample-android-key',
};
const ANDROID_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'INTERNET', 'POST_NOTIFICATIONS', 'VIBRATE'];
const IOS_REASONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

const expo = (cwd: string, args: string[], settings = {}, stdio: 'inherit' | 'ignore' = 'inherit') =>
  run('npx', ['expo', ...args], { cwd, stdio, env: { ...EXPO_ENV, CI: '1', ...SETTINGS, ...settings } });

async function textOf(folder: string, pattern: string) {
  const [file] = await glob(pattern, { cwd: folder, absolute: true });
  assert.ok(file, `${pattern} was not generated`);
  return readFile(file, 'utf8');
}

async function checkBundles(folder: string) {
  const exportArguments = ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder];
  // Hermes's compiler also refuses syntax that phones cannot run, but has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') exportArguments.push('--no-bytecode');

  await expo(APP, exportArguments);
  for (const platform of ['ios', 'android']) {
    const [bundle] = await glob(`_expo/static/js/${platform}/*`, { cwd: folder, absolute: true });
    assert.ok(bundle, `No bundle was exported for ${platform}`);
    const code = await readFile(bundle);
    console.log(`${platform}: ${(code.length / 1e6).toFixed(1)} MB`);
  }
  await assert.rejects(
    expo(APP, exportArguments, { SERVER_URL: 'http://releve.example.org' }, 'ignore'),
    'A release was built for a server without HTTPS',
  );
}

/** Prebuilding writes into the project and rewrites its package.json, so it works on a copy. */
async function prebuild(folder: string) {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    await cp(join(APP, name), join(folder, name), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  await expo(folder, ['prebuild', '--no-install']);
}

const permissionsIn = (manifest: string) =>
  [...manifest.matchAll(/<uses-permission\s[^>]*>/g)].map(([tag]) => ({
    name: /android:name="[^"]*?(\w+)"/.exec(tag)?.[1],
    isRemoved: tag.includes('tools:node="remove"'),
  }));

async function checkAndroid(folder: string) {
  const manifest = await textOf(folder, 'android/app/src/main/AndroidManifest.xml');
  const { dependencies } = JSON.parse(await textOf(APP, 'package.json')) as { dependencies: object };
  const libraryManifests = await glob(
    Object.keys(dependencies).map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`),
    { cwd: ROOT, absolute: true },
  );
  const fromLibraries = await Promise.all(libraryManifests.map((file) => readFile(file, 'utf8')));

  // As Gradle merges them: all that any manifest asks for, less what the app's removes.
  const declared = [manifest, ...fromLibraries].flatMap(permissionsIn);
  const granted = new Set(declared.map(({ name }) => name));
  for (const { name, isRemoved } of declared) if (isRemoved) granted.delete(name);
  assert.deepEqual([...granted].sort(), ANDROID_PERMISSIONS);

  assert.ok(manifest.includes(SETTINGS.GOOGLE_MAPS_ANDROID_KEY), 'The Android map key is missing');
  assert.match(manifest, /android:scheme="releve"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(await textOf(folder, 'android/app/build.gradle'), /versionCode 42\b/);

  const verifiedLinks = /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s.exec(manifest)?.[0];
  const site = 'android:scheme="https" android:host="releve.example.org"';
  assert.deepEqual(verifiedLinks?.match(/<data [^>]*>/g), [
    `<data ${site} android:path="${APP_PATH}"/>`,
    `<data ${site} android:pathPrefix="${APP_PATH}/"/>`,
  ]);
}

async function checkIos(folder: string) {
  const info = await textOf(folder, 'ios/*/Info.plist');
  const reasonsIn = (text: string) => text.match(/NS\w+UsageDescription/g)?.sort();
  assert.deepEqual(reasonsIn(info), IOS_REASONS);
  for (const language of ['en', 'fr']) {
    assert.deepEqual(
      reasonsIn(await textOf(folder, `ios/**/${language}.lproj/InfoPlist.strings`)),
      IOS_REASONS,
    );
  }

  assert.ok(info.includes(SETTINGS.GOOGLE_MAPS_IOS_KEY), 'The iOS map key is missing');
  assert.match(info, /<string>releve<\/string>/);
  assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(info, /CFBundleVersion<\/key>\s*<string>42</);
  assert.match(info, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  assert.doesNotMatch(await textOf(folder, 'ios/*/AppDelegate.swift'), /UIWindow\(frame:/);

  const entitlements = await textOf(folder, 'ios/*/*.entitlements');
  assert.match(entitlements, /<string>applinks:releve\.example\.org</);
  assert.doesNotMatch(entitlements, /aps-environment/);
}

const scratch = await mkdtemp(join(tmpdir(), 'releve-phone-'));
try {
  const project = join(scratch, 'project');
  await prebuild(project);
  await checkAndroid(project);
  await checkIos(project);
  console.log('Both native projects were generated, and ask only for the permissions in use.');
  if (!process.argv.includes('--no-bundles')) await checkBundles(join(scratch, 'bundles'));
} finally {
  await rm(scratch, { recursive: true, force: true });
}
