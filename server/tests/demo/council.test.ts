import { REFERENCE_LISTS, referenceSchemas } from '@field-notices/domain';
import { expect, test } from 'vitest';
import { generatePersons } from '../../src/demo/council/generators';
import { sampleLists } from '../../src/demo/council/sampleLists';

const lists = sampleLists(20_000);

test.each(REFERENCE_LISTS)('the sample %s are valid records', (list) => {
  expect(referenceSchemas[list].array().safeParse(lists[list]).error).toBeUndefined();
});

test.each([
  ['offences', 'code'],
  ['vehicles', 'rego'],
  ['persons', 'id'],
  ['animals', 'tag'],
  ['animals', 'microchip'],
])('no two sample %s share a %s', (list, field) => {
  expect(new Set(lists[list].map((record) => record[field])).size).toBe(lists[list].length);
});

test('a seed fixes the records', () => {
  expect([...generatePersons(50, 7)]).toEqual([...generatePersons(50, 7)]);
  expect([...generatePersons(50, 7)]).not.toEqual([...generatePersons(50, 8)]);
});
