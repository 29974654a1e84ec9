// The web build. Metro keeps every module that is imported; esbuild keeps only the code that is used.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build, type Plugin } from 'esbuild';
import { glob } from 'tinyglobby';
import { LIGHT } from '../app/src/theme/palettes';
import { ROOT } from './programs';

const APP = join(ROOT, 'app');
const ENTRY = 'index.ts';
const STATIC = '/static';
const EXTENSIONS = ['.tsx', '.ts', '.js'];

/** Each Phosphor icon comes in six weights, and `Icon` offers four. */
const withoutUnusedIconWeights: Plugin = {
  name: 'icon-weights',
  setup: ({ onLoad }) =>
    onLoad({ filter: /phosphor-react-native.src.defs./ }, async ({ path }) => ({
      contents: (await readFile(path, 'utf8')).replace(/\[\s*'(thin|light)',[^\]]*\],/g, ''),
      loader: 'tsx',
    })),
};

const bundle = (folder: string) =>
  build({
    absWorkingDir: APP,
    entryPoints: [ENTRY],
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
    plugins: [withoutUnusedIconWeights],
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

/** The script's imports are named too, so that the browser fetches them all at once. */
const page = (script: string, imports: string[]) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="${LIGHT.heroGradient[1]}" />
    <title>Relève</title>
    <script src="${script}" type="module"></script>
    ${imports.map((path) => `<link rel="modulepreload" href="${path}" />`).join('')}
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; }
      #root { display: flex; }
    </style>
  </head>
  <body>
    <noscript>Relève needs JavaScript. <span lang="fr">Relève a besoin de JavaScript.</span></noscript>
    <div id="root"></div>
  </body>
</html>
`;

async function compress(file: string) {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
}

export async function writeWebApp(folder: string) {
  const { metafile } = await bundle(folder);
  const entry = Object.entries(metafile.outputs).find(([, { entryPoint }]) => entryPoint === ENTRY);
  if (!entry) throw new Error(`Nothing was built from ${ENTRY}.`);
  const [script, { imports }] = entry;
  const needed = imports.filter(({ kind }) => kind === 'import-statement').map(({ path }) => path);
  const urlOf = (file: string) => `${STATIC}/${basename(file)}`;
  await writeFile(join(folder, 'index.html'), page(urlOf(script), needed.map(urlOf)));
  // Browsers ask for this name on every page, and accept a PNG under it.
  await copyFile(join(APP, 'assets/favicon.png'), join(folder, 'favicon.ico'));
  await Promise.all((await glob('**/*.{js,ttf}', { cwd: folder, absolute: true })).map(compress));
}
