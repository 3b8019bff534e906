import watermarkFont from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf';
import { Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { createDarkroom, type Darkroom } from '../evidence/imaging/createDarkroom';
import { skiaPicture } from '../evidence/imaging/skiaPicture';
import { shrinkImage } from './shrinkImage';

export const openDarkroom = (): Darkroom =>
  createDarkroom(async () => {
    const { localUri, uri } = await Asset.fromModule(watermarkFont).downloadAsync();
    return {
      skia: Skia,
      font: await new File(localUri ?? uri).bytes(),
      async open(source, maxEdge) {
        const shrunk = new File(await shrinkImage(source, maxEdge));
        try {
          return skiaPicture(Skia, await shrunk.bytes(), maxEdge);
        } finally {
          shrunk.delete();
        }
      },
    };
  });
