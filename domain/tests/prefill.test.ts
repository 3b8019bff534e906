import { expect, test } from 'vitest';
import {
  animalMatch,
  animalRules,
  applyMatch,
  ownerMatch,
  personMatch,
  personRules,
  typeInto,
  vehicleMatch,
  vehicleRules,
} from '../src';

const car = { rego: 'ab-12', state: 'NSW', make: 'Mazda', colour: 'Red', model: 'CX-5' };
const dog = {
  tag: 'T1',
  microchip: '956000012345678',
  species: 'Dog',
  breed: 'Kelpie',
  ownerName: 'Al Ng',
  ownerAddress: '1 High St',
};
const noCar = { subject: { ...vehicleRules.blank, state: 'VIC', bay: '7' }, prefilled: {} };
const noDog = { subject: animalRules.blank, prefilled: {} };

test('a new plate takes back the match, edited or not, and leaves what the ranger gave', () => {
  const matched = applyMatch(noCar, vehicleMatch(car));
  expect(matched.subject).toMatchObject({ rego: 'AB12', state: 'NSW', make: 'Mazda' });
  const edited = typeInto(matched, 'colour', 'Dark red');
  expect(edited.subject).toMatchObject({ make: 'Mazda', colour: 'Dark red' });
  expect(typeInto(edited, 'rego', 'AB13')).toEqual({
    subject: { ...noCar.subject, rego: 'AB13' },
    prefilled: {},
  });
});

test('a second match leaves nothing of the first', () => {
  const other = vehicleMatch({ rego: 'ZZ9', state: '', make: 'Kia', colour: '' });
  expect(applyMatch(applyMatch(noCar, vehicleMatch(car)), other)).toEqual(applyMatch(noCar, other));
  const stray = animalMatch({
    ...dog,
    tag: '',
    microchip: '123456789',
    ownerName: '',
    ownerAddress: '',
  });
  expect(applyMatch(applyMatch(noDog, animalMatch(dog)), stray)).toEqual(applyMatch(noDog, stray));
});

test('correcting only the case or accents of a name keeps the match', () => {
  const match = personMatch({ fullName: 'ANH NGUYEN', dob: '1990-04-03', address: '1 High St' });
  const matched = applyMatch({ subject: personRules.blank, prefilled: {} }, match);
  expect(typeInto(matched, 'fullName', 'Ánh Nguyễn').subject.dob).toBe('03/04/1990');
  expect(typeInto(matched, 'fullName', 'Anh Tran').subject).toMatchObject({ dob: '', address: '' });
});

test('a new tag takes back the microchip and the owner too', () => {
  const retyped = typeInto(applyMatch(noDog, animalMatch(dog)), 'tag', 'T2');
  expect(retyped.subject).toEqual({ ...animalRules.blank, tag: 'T2' });
});

test('adding a microchip that the register lacks keeps the match', () => {
  const matched = applyMatch(noDog, animalMatch({ ...dog, microchip: '' }));
  expect(typeInto(matched, 'microchip', '9').subject).toMatchObject({ ...dog, microchip: '9' });
});

test('naming another person in charge drops the owner’s address and keeps the animal', () => {
  const renamed = typeInto(applyMatch(noDog, animalMatch(dog)), 'ownerName', 'Bo');
  expect(renamed.subject).toMatchObject({ ...dog, ownerName: 'Bo', ownerAddress: '' });
  const walker = { id: '1', fullName: 'Bo Li', dob: null, address: '2 Low St' };
  const retagged = typeInto(applyMatch(renamed, ownerMatch(walker)), 'tag', 'T2');
  expect(retagged.subject).toMatchObject({
    breed: '',
    ownerName: 'Bo Li',
    ownerAddress: '2 Low St',
  });
});
