import { describe, expect, test } from 'vitest';
import { noticeFilledWith, specimenNotice } from '../../../testing/printing/specimens';
import { CATEGORIES } from '../fields';
import { countLines } from './countLines';
import { PAPERS, paymentOf, renderNotice } from '.';

const wordsOf = (notice, options = {}) =>
  [
    ...renderNotice(notice, { paper: '80mm', ...options }).html.matchAll(
      /<(?:p|h\d) [^>]*>([^<]*)/g,
    ),
  ].map(([, words]) => words);

const withCouncil = (council, category = 'vehicle') => {
  const notice = specimenNotice(category);
  return { ...notice, council: { ...notice.council, ...council } };
};

describe('renderNotice', () => {
  test.each(PAPERS)('a copy on %s differs from the original only by its mark', (paper) => {
    const notice = specimenNotice('animal');
    expect(wordsOf(notice, { paper, copy: true })).toEqual(['COPY', ...wordsOf(notice, { paper })]);
  });

  test('only a demonstration council is marked as a sample', () => {
    expect(wordsOf(withCouncil({ sample: true })).join()).toContain('SAMPLE');
    expect(wordsOf(withCouncil({ sample: false })).join()).not.toContain('SAMPLE');
  });

  test('prints the council’s wording, and a neutral default where it is blank', () => {
    const words = wordsOf(
      withCouncil({
        noticeTitle: 'Expiation Notice',
        reviewWording: 'Write to us.',
        courtWording: ' \n',
      }),
    );
    expect(words).toEqual(expect.arrayContaining(['Expiation Notice', 'Write to us.']));
    expect(words[words.indexOf('Go to court') + 1]).toMatch(/^You may choose/);
    expect(words.join()).not.toContain('Infringement Notice');
  });

  test('leaves out BPAY for a council with no biller code', () => {
    const notice = withCouncil({ bpayBillerCode: '', paymentInstructions: '' });
    expect(wordsOf(notice).join()).not.toContain('BPAY');
  });

  test('addresses an animal notice to The Owner until the owner is known', () => {
    const notice = specimenNotice('animal');
    const subject = { ...notice.subject, ownerName: '', ownerAddress: '' };
    expect(wordsOf({ ...notice, subject })).toContain('The Owner');
  });

  test('names no coordinates when GPS is the only location', () => {
    const words = wordsOf({ ...specimenNotice('person'), address: '' }).join();
    expect(words).toContain('Recorded by GPS');
    expect(words).not.toMatch(/37\.8|144\.9/);
  });

  test('prints the time on the wall where the offence happened', () => {
    const notice = { ...specimenNotice('person'), occurredAt: '2027-03-01T00:30:00.000+11:00' };
    expect(wordsOf(notice)).toContain('1 March 2027, 00:30');
  });

  test('a withdrawn notice keeps its particulars and asks for nothing', () => {
    const withdrawnAt = '2027-03-04T10:00:00.000+11:00';
    const words = wordsOf(specimenNotice('vehicle'), { withdrawnAt }).join('|');
    expect(words).toMatch(/KC0001234\|.*WITHDRAWN.*4 March 2027.*1OB0CD/s);
    expect(words).not.toMatch(/\$99|KC00012344|BPAY|Pay by|Pay online|further action/);
  });

  test.each(CATEGORIES)('markup typed into a %s notice stays text', (category) => {
    const typed = '</p><script>alert(1)</script><img src=x onerror="alert(2)">';
    const { html } = renderNotice(noticeFilledWith(category, typed), { paper: 'a4' });
    expect(html).not.toMatch(/<script|<img/);
    expect(html).toContain('&lt;script&gt;alert(1)');
  });

  test('refers to nothing outside itself, and uses only black and white', () => {
    const { html } = renderNotice(specimenNotice('vehicle'), { paper: '80mm' });
    expect(html).not.toMatch(/ (src|href)=|url\((?!data:)|@import/);
    expect(new Set(html.match(/#[0-9a-f]{3,8}\b/g))).toEqual(new Set(['#000', '#fff']));
  });

  test('a roll grows with its content, and A4 does not', () => {
    const length = (words, paper) =>
      renderNotice(noticeFilledWith('person', words), { paper }).heightPt;
    expect(length('word '.repeat(50), '58mm')).toBeGreaterThan(2 * length('word', '58mm'));
    expect(length('word '.repeat(50), 'a4')).toBe(842);
  });
});

test.each([
  [
    'https://pay.example/{reference}?again={reference}',
    'https://pay.example/KC00012344?again=KC00012344',
  ],
  ['https://pay.example/fines', 'https://pay.example/fines'],
  ['', 'KC00012344'],
])('the payment address "%s" gives the code %s', (paymentUrl, code) => {
  expect(paymentOf(withCouncil({ paymentUrl })).code).toBe(code);
});

test.each([
  ['', 1],
  ['one two', 1],
  ['one\n\ntwo', 3],
  ['elephant elephant elephant', 3],
  ['字'.repeat(11), 3],
])('"%s" needs %i lines in a column of six ems', (text, lines) => {
  expect(countLines(text, 'regular', 6)).toBe(lines);
});
