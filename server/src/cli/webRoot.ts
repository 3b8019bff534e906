import { fileURLToPath } from 'node:url';

/** The browser build. The package's bundle is as deep in the tree as this file. */
export const webRoot = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));
