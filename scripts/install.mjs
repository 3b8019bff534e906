// Installs what a fresh clone lacks, before a script that needs packages, or a browser too.
import { installBrowser, installPackages } from './setUp.mjs';

installPackages();
if (process.argv.includes('--browser')) await installBrowser();
