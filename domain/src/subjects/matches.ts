import type { ReferenceAnimal, ReferencePerson, ReferenceVehicle } from '../reference';
import { normalisePlate } from '../text';
import { formatDayFirst } from '../time';
import type { Match } from './prefill';

export function vehicleMatch(vehicle: ReferenceVehicle): Match {
  const { state, make, model, colour, bodyType } = vehicle;
  const details = { state, make, model, colour, bodyType };
  return {
    values: { rego: normalisePlate(vehicle.rego), ...details },
    identifiers: { rego: Object.keys(details) },
  };
}

export function personMatch({ fullName, dob, address }: Omit<ReferencePerson, 'id'>): Match {
  return {
    values: { fullName, dob: dob ? formatDayFirst(dob) : '', address },
    identifiers: { fullName: ['dob', 'address'] },
  };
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
