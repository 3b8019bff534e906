// Rebuilds the typeface that notices embed: `npx tsx scripts/notice-font.ts`.
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import { format } from 'prettier';
import subsetFont from 'subset-font';

const OUTPUT = new URL('../domain/src/printing/font/inclusiveSans.ts', import.meta.url);
/** European and Vietnamese letters, and ordinary punctuation. Other scripts use the phone's fonts. */
const WANTED = /[ -~\u00a0-\u00ac\u00ae-\u017f\u01a0\u01a1\u01af\u01b0\u1ea0-\u1ef9–—‘’“”•…€]/;

async function cut(style: string): Promise<object> {
  const path = `@expo-google-fonts/inclusive-sans/${style}/InclusiveSans_${style}.ttf`;
  const whole = await readFile(createRequire(import.meta.url).resolve(path));
  const font = create(whole) as Font;
  const codePoints = font.characterSet.filter((each) => WANTED.test(String.fromCodePoint(each)));
  const characters = String.fromCodePoint(...codePoints);
  // No ligatures, so that text copied from a PDF is the text that was typed.
  const options = { targetFormat: 'woff2', keepFeatures: ['kern'], noHinting: true } as const;
  return {
    characters,
    advances: codePoints.map((each) => font.glyphForCodePoint(each).advanceWidth / font.unitsPerEm),
    woff2: (await subsetFont(whole, characters, options)).toString('base64'),
  };
}

async function main(): Promise<void> {
  const faces = { regular: await cut('500Medium'), bold: await cut('700Bold') };
  const source = `// Made by scripts/notice-font.ts. See OFL.txt.\nexport default ${JSON.stringify(faces)}`;
  await writeFile(
    OUTPUT,
    await format(source, { parser: 'typescript', printWidth: 100, singleQuote: true }),
  );
}

void main();
