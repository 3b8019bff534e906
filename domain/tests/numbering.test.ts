import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  LAST_SERIAL,
  bpayReferenceOf,
  checkDigit,
  formatNoticeNumber,
  noticeNumberSchema,
  paymentReferenceFor,
  serialOf,
} from '../src';
import { check } from './property';

const serial = fc.integer({ min: 1, max: LAST_SERIAL });
const digits = serial.map((value) => String(value).padStart(7, '0'));

test('a notice number is two letters and seven digits, and gives its serial back', () => {
  expect(formatNoticeNumber('KC', 1234)).toBe('KC0001234');
  check(
    fc.property(fc.stringMatching(/^[A-Z]{2}$/), serial, (prefix, value) => {
      expect(serialOf(noticeNumberSchema.parse(formatNoticeNumber(prefix, value)))).toBe(value);
    }),
  );
});

test('notice numbers sort as their serials do', () => {
  check(
    fc.property(serial, serial, (one, other) => {
      expect(formatNoticeNumber('KC', one) < formatNoticeNumber('KC', other)).toBe(one < other);
    }),
  );
});

test('the check digit agrees with published MOD10V01 vectors', () => {
  expect(checkDigit('8955713')).toBe(6);
  expect(checkDigit('2007050100001')).toBe(1);
  expect(paymentReferenceFor('KC0001234')).toBe('KC00012344');
  expect(bpayReferenceOf('KC00012344')).toBe('00012344');
});

test('the check digit catches any one mistyped digit', () => {
  check(
    fc.property(digits, fc.nat(6), fc.integer({ min: 1, max: 9 }), (right, at, slip) => {
      const wrong = right.slice(0, at) + ((Number(right[at]) + slip) % 10) + right.slice(at + 1);
      expect(checkDigit(wrong)).not.toBe(checkDigit(right));
    }),
  );
});

test('the check digit catches swapped neighbours, except 0 with 9', () => {
  check(
    fc.property(digits, fc.nat(5), (right, at) => {
      const pair = right.slice(at, at + 2);
      fc.pre(pair[0] !== pair[1] && pair !== '09' && pair !== '90');
      const wrong = right.slice(0, at) + pair[1] + pair[0] + right.slice(at + 2);
      expect(checkDigit(wrong)).not.toBe(checkDigit(right));
    }),
  );
});
