import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const SCRIPT = fileURLToPath(import.meta.url);
const ROOT = path.resolve(SCRIPT, '../..');
const MOBILE = path.join(ROOT, 'mobile');
const DIST = path.join(MOBILE, 'dist');
const STAMP = '.sources';

const SOURCE_FOLDERS = ['common/src', 'mobile/src', 'mobile/public', 'mobile/assets'];
const SOURCE_FILES = [
  'npm-shrinkwrap.json',
  'mobile/App.js',
  'mobile/index.js',
  'mobile/app.config.js',
  'mobile/babel.config.js',
  'mobile/metro.config.js',
  'scripts/build-web.js',
];

// Served from our own address, where their libraries would otherwise reach for a CDN.
const LIBRARY_FILES = [
  'maplibre-gl/dist/maplibre-gl.mjs',
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'maplibre-gl/dist/maplibre-gl.css',
  'zxing-wasm/reader/zxing_reader.wasm',
];

const COMPRESSIBLE = /\.(m?js|css|wasm|ttf)$/;
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 10 } };

const { resolve } = createRequire(path.join(MOBILE, 'package.json'));

/** Builds the browser version into mobile/dist, unless it was built from these very sources. */
export async function buildWebIfStale() {
  const sources = await hashSources();
  const stamp = path.join(DIST, STAMP);
  if (existsSync(stamp) && (await readFile(stamp, 'utf8')) === sources) return false;

  console.log('Building the browser version. The first time takes about a minute.');
  // Built aside and swapped in, so that a failed build leaves the last one whole.
  const draft = path.join(MOBILE, '.expo', `web-${process.pid}`);
  try {
    await exportApp(draft);
    for (const file of LIBRARY_FILES) {
      await copyFile(resolve(file), path.join(draft, path.basename(file)));
    }
    await Promise.all(
      (await filesIn(draft)).filter((file) => COMPRESSIBLE.test(file)).map(compress),
    );
    await writeFile(path.join(draft, STAMP), sources);
    await rm(DIST, { recursive: true, force: true });
    await rename(draft, DIST);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
  return true;
}

function exportApp(folder) {
  const command = [resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', folder];
  const settings = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', WEB_BASE_PATH: '/app' };
  return promisify(execFile)(process.execPath, command, {
    cwd: MOBILE,
    env: { ...process.env, ...settings, NODE_ENV: 'production' },
  });
}

async function compress(file) {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(content, BROTLI));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(content));
}

async function hashSources() {
  const folders = SOURCE_FOLDERS.map((folder) => path.join(ROOT, folder)).filter(existsSync);
  const files = [
    ...SOURCE_FILES.map((file) => path.join(ROOT, file)),
    ...(await Promise.all(folders.map(filesIn))).flat(),
  ];
  const hash = createHash('sha256');
  for (const file of files.filter((name) => !name.endsWith('.test.js')).sort()) {
    hash.update(path.relative(ROOT, file)).update(await readFile(file));
  }
  return hash.digest('hex');
}

async function filesIn(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

if (process.argv[1] === SCRIPT) {
  console.log((await buildWebIfStale()) ? 'Built mobile/dist.' : 'mobile/dist is up to date.');
}
