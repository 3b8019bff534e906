// Exports the iOS and Android bundles, which fail on any import that only a browser accepts.
import path from 'node:path';
import { expo, MOBILE } from './expo.mjs';

const out = path.join(MOBILE, '.expo', 'native');
// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

expo('export', '--platform', 'ios', '--platform', 'android', '--output-dir', out, ...bytecode);
