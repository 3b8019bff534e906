// npm run e2e [-- Playwright's arguments]: the browser tests alone.
import { PLAYWRIGHT, buildWeb, installBrowser, installPackages, runNode } from './setUp.mjs';

installPackages();
await installBrowser();
buildWeb();
process.exitCode = runNode([PLAYWRIGHT, 'test', ...process.argv.slice(2)]) ? 0 : 1;
