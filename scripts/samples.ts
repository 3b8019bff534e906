// Writes a PDF of each category's notice on each paper: `npm run samples -- DIR`.
import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { CATEGORIES } from '@field-notices/domain';
import { PAPERS, renderNotice } from '@field-notices/domain/printing';
import { chromium } from '@playwright/test';
import { specimenNotice } from '../testing/printing/specimens';
import { toPdf } from '../testing/printing/toPdf';
import { findBrowser, installBrowser } from './setUp.mjs';

async function writeSamples(folder: string): Promise<void> {
  await installBrowser();
  await mkdir(folder, { recursive: true });
  const browser = await chromium.launch({ channel: 'chromium', executablePath: findBrowser() });
  try {
    const page = await browser.newPage();
    for (const category of CATEGORIES) {
      for (const paper of PAPERS) {
        const file = join(folder, `${category}-${paper}.pdf`);
        await writeFile(file, await toPdf(page, renderNotice(specimenNotice(category), { paper })));
        console.log(file);
      }
    }
  } finally {
    await browser.close();
  }
}

const [folder] = process.argv.slice(2);
if (folder) {
  // npm runs scripts from the project's root, and notes where it was called from.
  void writeSamples(resolve(process.env.INIT_CWD ?? '.', folder));
} else {
  console.error('Usage: npm run samples -- DIR');
  process.exitCode = 2;
}
