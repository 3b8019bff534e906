import { CATEGORIES } from '@field-notices/domain';
import { PAPERS, renderNotice, renderTestPage } from '@field-notices/domain/printing';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { readPdf } from '../../testing/printing/readPdf';
import { noticeFilledWith, specimenNotice } from '../../testing/printing/specimens';
import { toPdf } from '../../testing/printing/toPdf';

const PAYMENT_PAGE = 'https://council.example/pay?ref=KC00012344';
const PAPER_MM = { '58mm': [58, 48], '80mm': [80, 72], '112mm': [112, 104], a4: [210, 190] };

const ON_EVERY_NOTICE = [
  ...['Kurrajong Creek Council', '(03) 5550 0142', 'fines@council.example', 'PO Box 100'],
  ...['Infringement Notice', 'SAMPLE', 'Notice number KC0001234', 'Date of issue 1 March 2027'],
  ...['1 March 2027, 14:05', 'Outside 112 Station Street, Kurrajong Creek', 'Officer R1042'],
  ...['Pay by 29 March 2027', 'Payment reference KC00012344', 'Pay online at council.example/pay'],
  ...['BPAY biller code 000000', 'BPAY Ref 00012344'],
  ...['Ask for a review', 'payment plan', 'heard in court', 'If you do nothing'],
];
const REQUIRED = {
  vehicle: [
    ...['To The Owner', 'Registration 1OB0CD', 'VIC', 'Toyota', 'Silver', 'Hatchback', '$99.00'],
    ...['2P 8am–6pm Mon–Fri', '4127', 'First seen 11:42', 'Nominate the driver', 'Code 0701'],
    ...['Parked for longer than the time shown on the sign', 'Road Rules, rule 205'],
  ],
  person: [
    ...['To Nguyễn Thị Ánh', '8/41 Wattlebird Parade', '$395.00', 'Code L210'],
    ...['Left litter in a public place', 'Community Local Law, clause 31(1)'],
  ],
  animal: [
    ...['To Siobhan O’Brien', '17 Ironbark Lane', 'Species Dog', 'Kelpie cross', 'Black and tan'],
    ...['Female', 'White blaze, red collar', 'S107948', '956000004471203', '$210.00', 'Code A104'],
    ...['Dog wandering at large', 'Animal Management Local Law, clause 12'],
  ],
};
const NEVER_PRINTED = ['Private note', '1984', '087654321', '37.81', '144.96', 'Sample Ranger'];

const AWKWARD = {
  'a 120-character name': 'Wolfeschlegel Montgomery-Featherstonehaugh '.repeat(3).slice(0, 120),
  'a 600-character offence': 'Stopped in a loading zone, contrary to a sign; '
    .repeat(13)
    .slice(0, 600),
  'an unbroken 60-character word': 'WM'.repeat(30),
  Vietnamese: 'Nguyễn Thị Ánh Tuyết đỗ xe ở đường Điện Biên Phủ'.normalize('NFD'),
  Chinese: '陈美玲在禁止停车的区域停放车辆，违反了道路交通管理条例（第二十三条）。',
  markup: `<script>document.body.remove()</script><img src="x">&amp;"'</p>`,
};

const unspaced = (text: string) => text.normalize('NFC').replace(/\s/g, '');
const print = async (page, printout) => readPdf(await toPdf(page, printout));

function expectOnPaper(pages, paper) {
  const [width, printable] = PAPER_MM[paper];
  for (const { widthMm, blank } of pages) {
    expect(Math.abs(widthMm - width)).toBeLessThan(0.5);
    expect(Math.min(blank.left, blank.right)).toBeGreaterThan((widthMm - printable) / 2 - 0.13);
    expect(Math.min(blank.top, blank.bottom)).toBeGreaterThan(3);
  }
  if (paper !== 'a4') expect(pages).toHaveLength(1);
}

/** Text that runs out of its own box would overprint a neighbour or leave the paper. */
const overflowing = (page) =>
  page.$$eval('main *:not(svg, path)', (all) =>
    all.filter((each) => each.scrollWidth > each.clientWidth + 1).map((each) => each.textContent),
  );

test.describe('The printed notice', { tag: '@printing' }, () => {
  test.use({ isMobile: false, viewport: { width: 900, height: 900 } });

  for (const paper of PAPERS) {
    for (const category of CATEGORIES) {
      test(`${category} on ${paper} is one complete page whose code scans`, async ({ page }) => {
        const pages = await print(page, renderNotice(specimenNotice(category), { paper }));

        expect(pages).toHaveLength(1);
        expectOnPaper(pages, paper);
        const [{ text, qrCode, blank }] = pages;
        expect(qrCode).toBe(PAYMENT_PAGE);
        for (const part of [...ON_EVERY_NOTICE, ...REQUIRED[category]]) {
          expect(unspaced(text)).toContain(unspaced(part));
        }
        for (const secret of NEVER_PRINTED) expect(unspaced(text)).not.toContain(unspaced(secret));
        expect(text.includes('Nominate')).toBe(category === 'vehicle');
        if (paper !== 'a4') expect(blank.bottom).toBeLessThan(20);
      });
    }

    test(`nothing is clipped on ${paper}, whatever each field holds`, async ({ page }) => {
      for (const [name, words] of Object.entries(AWKWARD)) {
        await test.step(name, async () => {
          for (const category of CATEGORIES) {
            const printout = renderNotice(noticeFilledWith(category, words), { paper });
            await page.setContent(printout.html);
            await page.evaluate(() => document.fonts.ready);
            expect(await overflowing(page)).toEqual([]);
            expect(await page.locator('script, img').count()).toBe(0);
            expect(await page.locator('h1').textContent()).toBe(words.normalize('NFC').trim());
            const { y, height } = (await page.locator('main').boundingBox())!;
            expect(y + height).toBeLessThan(printout.screen.height);
          }

          const pages = await print(
            page,
            renderNotice(noticeFilledWith('animal', words), { paper }),
          );
          expectOnPaper(pages, paper);
          // A machine with no Chinese font draws boxes, which take the room but hold no text.
          if (name === 'Chinese') return;
          const shown = unspaced((await page.locator('main').textContent())!);
          const printed = unspaced(pages.map(({ text }) => text).join(''));
          expect([...printed].sort().join('')).toBe([...shown].sort().join(''));
        });
      }
    });

    test(`the longest payment address still scans on ${paper}`, async ({ page }) => {
      const notice = specimenNotice('vehicle');
      const address = `https://council.example/${'é-pay/'.repeat(44)}`;
      notice.council.paymentUrl = `${address}{reference}`;
      const pages = await print(page, renderNotice(notice, { paper }));
      expectOnPaper(pages, paper);
      expect(await overflowing(page)).toEqual([]);
      expect(pages[0].qrCode).toBe(`${address}KC00012344`);
    });

    test(`the test page fits ${paper}`, async ({ page }) => {
      const pages = await print(page, renderTestPage({ paper }));
      expectOnPaper(pages, paper);
      expect(pages[0].qrCode).toBe('Test print');
    });
  }

  test('the code holds the reference alone where there is no payment page', async ({ page }) => {
    const notice = specimenNotice('person');
    notice.council.paymentUrl = '';
    const [{ qrCode }] = await print(page, renderNotice(notice, { paper: '58mm' }));
    expect(qrCode).toBe('KC00012344');
  });

  test('a withdrawn notice has nothing to scan or pay', async ({ page }) => {
    const withdrawnAt = '2027-03-04T10:00:00.000+11:00';
    const printout = renderNotice(specimenNotice('vehicle'), { paper: '58mm', withdrawnAt });
    const pages = await print(page, printout);
    expectOnPaper(pages, '58mm');
    expect(pages[0].qrCode).toBeNull();
    expect(pages[0].text).toContain('WITHDRAWN');
    expect(pages[0].text).not.toMatch(/\$|KC00012344|BPAY|29 March/);
  });

  test('the length given to a roll is never less than the browser needs', async ({ page }) => {
    const letters = fc.constantFrom(...'aeiltrfwmWMI01-/,.(@ễĐ');
    const words = fc.array(fc.string({ unit: letters, minLength: 1, maxLength: 24 }), {
      minLength: 1,
      maxLength: 30,
      size: 'max',
    });
    const rolls = fc.constantFrom('58mm', '80mm', '112mm');
    const fits = fc.asyncProperty(words, rolls, async (typed, paper) => {
      const printout = renderNotice(noticeFilledWith('vehicle', typed.join(' ')), { paper });
      await page.setContent(printout.html);
      await page.evaluate(() => document.fonts.ready);
      const { y, height } = (await page.locator('main').boundingBox())!;
      expect(y + height).toBeLessThanOrEqual((printout.heightPt * 96) / 72);
    });
    await fc.assert(fits, { seed: 5, numRuns: 60 });
  });
});
