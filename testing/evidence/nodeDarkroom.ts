import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { createDarkroom, type Darkroom } from '@/services/evidence/imaging/createDarkroom';
import { skiaPicture } from '@/services/evidence/imaging/skiaPicture';
import type { Skia } from '@/services/evidence/imaging/withSkia';

const require = createRequire(import.meta.url);
const FONT = require.resolve('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf');

/** Skia compiled to WebAssembly. `HEAPU8` is all the memory that it has ever needed. */
export const canvasKit: Promise<{ HEAPU8: Uint8Array }> = require('canvaskit-wasm/full')();

/** The darkroom that phones run, less the native step that shrinks a file before Skia opens it. */
export const nodeDarkroom = (read: (uri: string) => Promise<Uint8Array>): Darkroom =>
  createDarkroom(async () => {
    const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
    const skia: Skia = JsiSkApi(await canvasKit);
    return {
      skia,
      font: await readFile(FONT),
      open: async (uri, maxEdge) => skiaPicture(skia, await read(uri), maxEdge),
    };
  });
