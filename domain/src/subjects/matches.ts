import type { ReferenceAnimal, ReferencePerson, ReferenceVehicle } from '../reference';
import { normalisePlate } from '../text';
import { formatDayFirst } from '../time';
import type { PersonSubject } from './person';
import type { Match } from './prefill';

export function vehicleMatch(vehicle: ReferenceVehicle): Match {
  const { state, make, model, colour, bodyType } = vehicle;
  const details = { state, make, model, colour, bodyType };
  return {
    values: { rego: normalisePlate(vehicle.rego), ...details },
    identifiers: { rego: Object.keys(details) },
  };
}

export function personMatch(person: Omit<ReferencePerson, 'id'> & Partial<PersonSubject>): Match {
  const { fullName, dob, address, idType, idNumber } = person;
  const details = { dob: dob ? formatDayFirst(dob) : '', address, idType, idNumber };
  return { values: { fullName, ...details }, identifiers: { fullName: Object.keys(details) } };
}

export function animalMatch(animal: ReferenceAnimal): Match {
  const { tag, microchip, species, breed, colour, sex, ownerName, ownerAddress } = animal;
  const values = { tag, microchip, species, breed, colour, sex, ownerName, ownerAddress };
  const everything = Object.keys(values);
  return {
    values,
    identifiers: { tag: everything, microchip: everything, ownerName: ['ownerAddress'] },
  };
}

/** An animal's owner, or the person in charge of it. */
export const ownerMatch = ({ fullName, address }: ReferencePerson): Match => ({
  values: { ownerName: fullName, ownerAddress: address },
  identifiers: { ownerName: ['ownerAddress'] },
});
