import { z } from 'zod';
import { addressText, categorySchema, centsSchema, nameText, proseText, shortText } from './fields';
import { calendarDateSchema } from './time';

export const offenceSchema = z.object({
  code: shortText.min(1),
  category: categorySchema,
  description: proseText.min(1),
  penaltyCents: centsSchema,
  legislationRef: addressText,
  active: z.boolean(),
});
export type Offence = z.infer<typeof offenceSchema>;

export const referenceVehicleSchema = z.object({
  rego: shortText.min(1),
  state: shortText,
  make: shortText,
  colour: shortText,
  model: shortText.optional(),
  bodyType: shortText.optional(),
});
export type ReferenceVehicle = z.infer<typeof referenceVehicleSchema>;

export const referencePersonSchema = z.object({
  id: shortText,
  fullName: nameText.min(1),
  dob: calendarDateSchema.nullable(),
  address: addressText,
});
export type ReferencePerson = z.infer<typeof referencePersonSchema>;

export const referenceAnimalSchema = z.object({
  tag: shortText,
  microchip: shortText,
  species: shortText,
  breed: shortText,
  ownerName: nameText,
  ownerAddress: addressText,
  name: shortText.optional(),
  colour: shortText.optional(),
  sex: shortText.optional(),
});
export type ReferenceAnimal = z.infer<typeof referenceAnimalSchema>;

export const REFERENCE_LISTS = ['offences', 'animals', 'vehicles', 'persons'] as const;
export type ReferenceList = (typeof REFERENCE_LISTS)[number];

export const referenceSchemas = {
  offences: offenceSchema,
  animals: referenceAnimalSchema,
  vehicles: referenceVehicleSchema,
  persons: referencePersonSchema,
};
export type ReferenceRecord<List extends ReferenceList> = z.infer<(typeof referenceSchemas)[List]>;
