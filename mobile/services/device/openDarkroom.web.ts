import watermarkFont from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import startCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import {
  createDarkroom,
  type Darkroom,
  type DarkroomParts,
} from '../evidence/imaging/createDarkroom';
import type { Skia } from '../evidence/imaging/withSkia';
import { canvasPicture } from './canvasPicture';

export async function loadBrowserDarkroom(): Promise<DarkroomParts> {
  const [canvasKit, font] = await Promise.all([
    startCanvasKit({ locateFile: () => Asset.fromModule(canvasKitWasm).uri }),
    fetch(Asset.fromModule(watermarkFont).uri).then((reply) => reply.arrayBuffer()),
  ]);
  // The package's entry point wants CanvasKit before it is imported, and brings a renderer too.
  const skia = JsiSkApi(canvasKit) as unknown as Skia;
  return {
    skia,
    font: new Uint8Array(font),
    open: (uri, maxEdge) => canvasPicture(skia, uri, maxEdge),
  };
}

export const openDarkroom = (): Darkroom => createDarkroom(loadBrowserDarkroom);
