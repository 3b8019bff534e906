import { compactText, type Category, type STATES } from '@field-notices/domain';
import { Unreadable } from './Unreadable';

/** Looks a word up among the usual ways of writing each choice. */
function chooser<Choice>(spellings: [Choice, string][]): (text: string) => Choice | undefined {
  const choices = new Map(
    spellings.flatMap(([choice, words]) => words.split(' ').map((word) => [word, choice] as const)),
  );
  return (text) => choices.get(compactText(text));
}

const categoryOf = chooser<Category>([
  ['vehicle', 'vehicle vehicles parking traffic'],
  ['person', 'person persons people personal'],
  ['animal', 'animal animals animalmanagement dog dogs cat cats'],
]);

const truthOf = chooser([
  [true, 'true t yes y 1 active current enabled'],
  [false, 'false f no n 0 inactive retired repealed expired disabled'],
]);

const stateOf = chooser<(typeof STATES)[number]>([
  ['ACT', 'act australiancapitalterritory'],
  ['NSW', 'nsw newsouthwales'],
  ['NT', 'nt northernterritory'],
  ['QLD', 'qld queensland'],
  ['SA', 'sa southaustralia'],
  ['TAS', 'tas tasmania'],
  ['VIC', 'vic victoria'],
  ['WA', 'wa westernaustralia'],
  ['Other', 'other'],
]);

export const readCategory = (text: string): Category | Unreadable =>
  categoryOf(text) ?? new Unreadable('is not vehicle, person or animal');

export const readYesOrNo = (text: string): boolean | Unreadable =>
  truthOf(text) ?? new Unreadable('is not yes or no');

export const readState = (text: string): string => stateOf(text) ?? text;
