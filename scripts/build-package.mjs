// Builds what the package holds: the command as one file, and the browser build.
import fs from 'node:fs';
import path from 'node:path';
import { ROOT, buildWeb, installPackages } from './setUp.mjs';

// For a git URL, npm runs only `prepare`. It also runs it after any install in a checkout, where
// the build is not wanted, and then npm was started inside the checkout.
const startedHere = !path.relative(ROOT, process.env.INIT_CWD ?? ROOT).startsWith('..');
if (process.env.npm_lifecycle_event === 'prepare' && startedHere) process.exit(0);

installPackages();
buildWeb();

const { build } = await import('esbuild');
const { bin, dependencies } = JSON.parse(fs.readFileSync(path.join(ROOT, 'package.json'), 'utf8'));
await build({
  absWorkingDir: ROOT,
  entryPoints: ['server/src/cli/main.ts'],
  outfile: bin['field-notices'],
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  keepNames: true,
  // PGlite reads files that sit beside it, so it is the one package that is installed.
  external: Object.keys(dependencies),
  banner: {
    js: `const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);`,
  },
  logLevel: 'warning',
});
