// The web build. Metro keeps every module that is imported; esbuild keeps only the code that is used.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { LIGHT } from '../app/src/theme/palettes';
import { ROOT } from './programs';

const APP = join(ROOT, 'app');
/** The libraries that are slowest to start come apart, so that they run while the app is still downloading. */
const ENTRIES = { core: '@releve/core', views: 'react-native-web', app: './index.ts' };
const STATIC = '/static';
const EXTENSIONS = ['.tsx', '.ts', '.js'];

const bundle = (folder: string) =>
  build({
    absWorkingDir: APP,
    entryPoints: ENTRIES,
    outdir: join(folder, STATIC),
    publicPath: STATIC,
    entryNames: '[name]-[hash]',
    bundle: true,
    splitting: true,
    minify: true,
    metafile: true,
    format: 'esm',
    target: ['chrome100', 'firefox100', 'safari15'],
    jsx: 'automatic',
    mainFields: ['browser', 'module', 'main'],
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
    loader: { '.js': 'jsx', '.png': 'file', '.ttf': 'file', '.woff2': 'file' },
    // What React Native's and Expo's libraries expect of their bundler.
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env': '{}',
      'process.env.EXPO_OS': '"web"',
      'process.env.NODE_ENV': '"production"',
    },
  });

/** The app replaces this. It shows after a while if a script never arrives, which would leave a blank page. */
const STALLED = `<p id="stalled">
  <span lang="fr">Relève tarde à s’ouvrir.</span><br />Relève is slow to open.
  <a href=""><span lang="fr">Réessayer</span> · Try again</a>
</p>`;

/** The scripts' imports are named too, so that the browser fetches them all at once. */
const page = (scripts: string[], imports: string[]) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="${LIGHT.heroGradient[1]}" />
    <title>Relève</title>
    ${scripts.map((path) => `<script src="${path}" type="module"></script>`).join('')}
    ${imports.map((path) => `<link rel="modulepreload" href="${path}" />`).join('')}
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; }
      #root { display: flex; }
      #stalled { margin: auto; padding: 24px; font: 17px/1.5 sans-serif; text-align: center; animation: wait 10s step-end; }
      #stalled a { display: block; padding: 12px; }
      @keyframes wait { from { visibility: hidden; } }
    </style>
  </head>
  <body>
    <noscript>Relève needs JavaScript. <span lang="fr">Relève a besoin de JavaScript.</span></noscript>
    <div id="root">${STALLED}</div>
  </body>
</html>
`;

const urlOf = (file: string) => `${STATIC}/${basename(file)}`;

async function compress(file: string) {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
}

export async function writeWebApp(folder: string) {
  const { metafile } = await bundle(folder);
  const outputs = Object.entries(metafile.outputs);
  const entries = Object.keys(ENTRIES).flatMap((name) =>
    outputs.filter(([file]) => basename(file).startsWith(`${name}-`)),
  );
  const scripts = entries.map(([file]) => urlOf(file));
  const imports = entries
    .flatMap(([, output]) => output.imports)
    .filter(({ kind }) => kind === 'import-statement')
    .map(({ path }) => urlOf(path));
  await writeFile(join(folder, 'index.html'), page(scripts, [...new Set(imports)]));
  // Browsers ask for this name on every page, and accept a PNG under it.
  await copyFile(join(APP, 'assets/favicon.png'), join(folder, 'favicon.ico'));
  await Promise.all((await glob('**/*.{js,ttf}', { cwd: folder, absolute: true })).map(compress));
}
