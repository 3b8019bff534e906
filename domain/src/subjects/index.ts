import type { Category } from '../fields';
import { animalRules, type AnimalForm, type AnimalSubject } from './animal';
import { personRules, type PersonForm, type PersonSubject } from './person';
import type { SubjectRules } from './rules';
import { vehicleRules, type VehicleForm, type VehicleSubject } from './vehicle';

export * from './animal';
export * from './matches';
export * from './person';
export * from './prefill';
export * from './rules';
export * from './vehicle';

export interface SubjectForms {
  vehicle: VehicleForm;
  person: PersonForm;
  animal: AnimalForm;
}

export interface Subjects {
  vehicle: VehicleSubject;
  person: PersonSubject;
  animal: AnimalSubject;
}

/** A category with its subject. */
export type Matter = { [C in Category]: { category: C; subject: Subjects[C] } }[Category];

const RULES: { [C in Category]: SubjectRules<SubjectForms[C], Subjects[C]> } = {
  vehicle: vehicleRules,
  person: personRules,
  animal: animalRules,
};

export const rulesFor = <C extends Category>(
  category: C,
): SubjectRules<SubjectForms[C], Subjects[C]> => RULES[category];

export const subjectSummary = ({ category, subject }: Matter): string =>
  rulesFor(category).summary(subject);

export const subjectIdentities = ({ category, subject }: Matter): string[] =>
  rulesFor(category).identities(subject);
