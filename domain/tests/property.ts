import fc from 'fast-check';
import { toStamp } from '../src';

/** Seeded, so that a failure repeats. */
export const check = <T>(property: fc.IProperty<T>) =>
  fc.assert(property, { seed: 20270301, numRuns: 300 });

export const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
export const anyEpoch = fc.integer({ min: Date.UTC(2000, 0, 1), max: Date.UTC(2100, 0, 1) });
export const anyOffset = fc.integer({ min: -48, max: 56 }).map((quarters) => quarters * 15);
export const anyStamp = fc
  .tuple(anyEpoch, anyOffset)
  .map(([epoch, offset]) => toStamp(epoch, offset));
export const anyDate = fc
  .date({ min: new Date('1902-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
