import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  cleanText,
  formatMoney,
  normaliseMicrochip,
  normalisePlate,
  plateLookAlikeKey,
  searchWords,
} from '../src';
import { anyText, check } from './property';

const plate = fc.stringMatching(/^[A-Z0-9]{1,10}$/);
const separators = fc.array(fc.constantFrom('', ' ', '-', '·', '.', '•', '–', '*', '\u00a0'), {
  minLength: 10,
  maxLength: 10,
});

describe('plates', () => {
  test.each([
    ['1AB·2CD', '1AB2CD'],
    ['ab 12 cd', 'AB12CD'],
    ['123-ABC', '123ABC'],
    ['ＡＢＣ１２３', 'ABC123'],
    ['o0i1', 'O0I1'],
  ])('%s is recorded as %s', (typed, recorded) => {
    expect(normalisePlate(typed)).toBe(recorded);
  });

  test('case and separators never change a plate', () => {
    check(
      fc.property(plate, separators, (rego, gaps) => {
        const typed = [...rego.toLowerCase()].map((mark, at) => mark + gaps[at]).join('');
        expect(normalisePlate(typed)).toBe(rego);
      }),
    );
  });

  test('normalising twice is the same as once', () => {
    check(
      fc.property(anyText, (typed) => {
        expect(normalisePlate(normalisePlate(typed))).toBe(normalisePlate(typed));
      }),
    );
  });

  test('only O for 0 and I for 1 make two plates look alike', () => {
    const sameShape = (rego: string) => rego.replaceAll('0', 'O').replaceAll('1', 'I');
    check(
      fc.property(plate, plate, (one, other) => {
        expect(plateLookAlikeKey(sameShape(one))).toBe(plateLookAlikeKey(one));
        expect(plateLookAlikeKey(one) === plateLookAlikeKey(other)).toBe(
          sameShape(one) === sameShape(other),
        );
      }),
    );
  });
});

test('a microchip keeps its leading zeros and loses its asterisks', () => {
  expect(normaliseMicrochip('012*345*678')).toBe('012345678');
  expect(normaliseMicrochip('00061a2b3c')).toBe('00061A2B3C');
});

describe('search words', () => {
  test.each([
    ['Nguyễn Thị Ánh', ['nguyen', 'thi', 'anh']],
    ['ĐẶNG, Søren', ['dang', 'soren']],
    ['van der  Berg', ['van', 'der', 'berg']],
    ['王小明', ['王', '小', '明']],
  ])('%s', (text, words) => {
    expect(searchWords(text)).toEqual(words);
  });

  test('every kind of apostrophe reads alike', () => {
    for (const name of ['O’Brien', 'OʼBrien']) {
      expect(searchWords(name)).toEqual(searchWords("O'Brien"));
    }
  });

  test('composed and decomposed accents read alike', () => {
    check(
      fc.property(anyText, (text) => {
        expect(searchWords(text.normalize('NFD'))).toEqual(searchWords(text.normalize('NFC')));
      }),
    );
  });
});

test('cleaned text holds nothing that a database refuses, and keeps real text', () => {
  expect(cleanText(' Zoë 🐕\nsecond line\u0000\ud83d ')).toBe('Zoë 🐕\nsecond line');
  check(
    fc.property(anyText, (text) => {
      const cleaned = cleanText(`${text}\u0000\ud83d`);
      expect(cleaned).not.toContain('\u0000');
      expect(() => encodeURIComponent(cleaned)).not.toThrow();
      expect(cleanText(cleaned)).toBe(cleaned);
    }),
  );
});

test('money prints as Australians write it', () => {
  const reference = new Intl.NumberFormat('en-AU', { style: 'currency', currency: 'AUD' });
  check(
    fc.property(fc.integer({ min: 0, max: 1_000_000_000 }), (cents) => {
      expect(formatMoney(cents)).toBe(reference.format(cents / 100));
    }),
  );
});
