// Builds the app for browsers: node scripts/build-web.mjs [--out FOLDER] [--force]
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { expo, MOBILE } from './expo.mjs';

const ROOT = path.dirname(MOBILE);
const SOURCES = ['mobile', 'domain/src', 'package-lock.json', 'scripts/build-web.mjs'];
const NOT_SOURCE = /^(\..*|node_modules|dist|tests|android|ios|.*\.test\.ts|.*\.tsbuildinfo)$/;
const WORKER = 'service-worker.js';

function filesUnder(place, skip = /^$/) {
  if (!fs.statSync(place).isDirectory()) return [place];
  const names = fs.readdirSync(place).filter((name) => !skip.test(name));
  return names.sort().flatMap((name) => filesUnder(path.join(place, name), skip));
}

function hashOfSources() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((place) => filesUnder(path.join(ROOT, place), NOT_SOURCE))) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}

function writeServiceWorker(folder, id) {
  const paths = filesUnder(folder)
    .map((file) => `/${path.relative(folder, file).replaceAll(path.sep, '/')}`)
    .filter((file) => file !== '/metadata.json')
    .map((file) => (file === '/index.html' ? '/' : file));
  const worker = fs.readFileSync(path.join(MOBILE, 'app/serviceWorker.js'), 'utf8');
  const build = JSON.stringify({ id, paths });
  fs.writeFileSync(path.join(folder, WORKER), `const BUILD = ${build};\n${worker}`);
}

const { values } = parseArgs({ options: { out: { type: 'string' }, force: { type: 'boolean' } } });
const out = path.resolve(values.out ?? path.join(MOBILE, 'dist'));
const id = hashOfSources();
const builtWorker = path.join(out, WORKER);
const isBuild = fs.existsSync(builtWorker);

if (!isBuild && fs.existsSync(out) && fs.readdirSync(out).length > 0) {
  console.error(`${out} holds files that are not a build of this app. Choose an empty folder.`);
  process.exit(1);
}
if (!values.force && isBuild && fs.readFileSync(builtWorker, 'utf8').includes(id)) {
  console.log(`The browser build in ${out} is up to date.`);
} else {
  // Built aside, so that a failed build leaves the last good one in place.
  const fresh = path.join(MOBILE, '.expo', `web-${process.pid}`);
  try {
    expo('export', '--platform', 'web', '--output-dir', fresh);
    writeServiceWorker(fresh, id);
    fs.rmSync(out, { recursive: true, force: true });
    fs.cpSync(fresh, out, { recursive: true });
  } finally {
    fs.rmSync(fresh, { recursive: true, force: true });
  }
  console.log(`The browser build is in ${out}.`);
}
