// npm start: installs and builds what is missing, then runs the demo.
import { buildWeb, installPackages } from './setUp.mjs';

installPackages();
console.log('Building the app for the browser. The first build takes about a minute.');
buildWeb();

// In this process, so that a signal sent to it reaches the demo.
const { register } = await import('tsx/esm/api');
register();
process.argv.splice(2, 0, 'demo');
await import('../server/src/cli/main.ts');
