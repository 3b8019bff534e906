import { expect, test } from 'vitest';
import { NO_POSITION, metresBetween, streetOf } from '../src';

test.each([
  ['12 High Street, Kew', 'High Street, Kew'],
  ['12A High St', 'High St'],
  ['3/45-47 High St', 'High St'],
  ['Unit 3, 45 High St', 'High St'],
  ['Outside No. 12 High St', 'High St'],
  ['opp 12 High St, Kew VIC 3101', 'High St, Kew VIC 3101'],
  ['High St outside 12, Kew', 'High St, Kew'],
  ['Town Hall, 12 High St', 'Town Hall, High St'],
  ['12 5th Avenue', '5th Avenue'],
])('the street of "%s" is "%s"', (address, street) => {
  expect(streetOf(address)).toBe(street);
  expect(streetOf(street)).toBe(street);
});

test.each([
  '1st Avenue',
  'Level 2, Market car park',
  'Highway 1',
  'M1 Motorway',
  'A1 Pacific Hwy',
  'Kew, 3101',
  '',
])('"%s" has no house number to drop', (address) => {
  expect(streetOf(address)).toBe(address);
});

test('distance allows for latitude, and is infinite without a fix', () => {
  const at = (latitude: number, longitude: number) => ({ latitude, longitude, accuracyMetres: 5 });
  expect(metresBetween(at(-60, 150), at(-60.001, 150))).toBeCloseTo(111.2, 0);
  expect(metresBetween(at(-60, 150), at(-60, 150.001))).toBeCloseTo(55.6, 0);
  expect(metresBetween(at(-60, 150), NO_POSITION)).toBe(Infinity);
});
