import type { ReferenceList } from '@field-notices/domain';
import type { Field } from './Field';
import { readBirthDate, today } from './values/birthDates';
import { readCategory, readState, readYesOrNo } from './values/choices';
import { readCode, readIdentifier, readMicrochip, readPlate } from './values/identifiers';
import { readCents, readDollars } from './values/readMoney';

const NUMBER = '(number|num|no|nbr|nr|id)?';
const OFFENCE = '(offen[cs]e|violation|infringement|expiation)?';
const PENALTY = '(penalty|fine|expiationfee)';
const UNIT = '(in)?(aud|dollars|cents)?';
const ANIMAL = '(animals?|pets?|dogs?)?';
const OWNER = '(owners?|keepers?)';
const COLOUR = '(primary|main)?colou?r';

const oneLine = (text: string): string => text.replaceAll('\n', ' ');

/** `12`, `High St`, `Kelby`, `VIC` and `3000` give `12 High St, Kelby VIC 3000`. */
const joinAddress = (parts: string[]): string =>
  parts.reduce((address, part) => {
    const runsOn = /^[\d/-]+[a-z]?$/i.test(address) || /^([A-Z]{2,3}|\d{4})$/.test(part);
    return address + (runsOn ? ' ' : ', ') + part;
  });

function nameHeadings(whose: string, whole: string): string[] {
  const surname = `${whose}(surname|lastname|familyname)`;
  return [
    `${whose}fullname`,
    `${whose}((first|given|fore)names?|given|first) ~${whose}(middle|other)names? ${surname}`,
    whole,
    surname,
  ];
}

function addressField(name: string, whose: string): Field {
  const lines = (kind: string): string =>
    [
      `~${whose}(house|street)(number|no)`,
      `${whose}${kind}(address(line)?1?|addr1?|street(name|address)?)`,
      `~${whose}${kind}addr(ess)?(line)?2`,
      `~${whose}${kind}(suburb|town|city|locality|suburbtown)`,
      `~${whose}${kind}state`,
      `~${whose}${kind}(post(al)?code|pcode|zip(code)?)`,
    ].join(' ');
  return {
    name,
    headings: ['', '(residential|home|full|property)?', '(postal|mailing)?'].map(lines),
    blank: '',
    join: joinAddress,
    read: (text) => text.replace(/,?\n+/g, ', '),
  };
}

const offences = (): Field[] => [
  {
    name: 'code',
    headings: [`${OFFENCE}code${NUMBER}`, `${OFFENCE}(number|no|id)`, 'section'],
    required: true,
    read: readCode,
  },
  {
    name: 'category',
    headings: [`${OFFENCE}category`, `${OFFENCE}type|matter|appliesto`],
    required: true,
    read: readCategory,
  },
  {
    name: 'description',
    headings: [
      `${OFFENCE}(description|desc)`,
      `${OFFENCE}(definition|wording|text|details|(short|long)description)`,
      `${OFFENCE}(name|title)?`,
    ],
    required: true,
    read: oneLine,
  },
  {
    name: 'penaltyCents',
    // Were this option named for cents, a column of dollars could be read a hundred times too low.
    option: 'penalty',
    headings: [`${OFFENCE}${PENALTY}(amount|amt)?${UNIT}`, `${OFFENCE}(amount|fee)${UNIT}`],
    required: true,
    read: (text, heading) => (/(?<!and )cents/i.test(heading) ? readCents : readDollars)(text),
  },
  {
    name: 'legislationRef',
    headings: [
      'legislati(on|ve)(ref|reference)',
      'legislation|act|law|locallaw ~section|clause|rule|regulation',
      'section|clause|rule|regulation|provision|actandsection|actsection',
    ],
    blank: '',
    read: oneLine,
  },
  {
    name: 'active',
    headings: ['(is)?(active|current|enabled)(yn)?', 'status'],
    blank: true,
    neverEmpty: true,
    read: readYesOrNo,
  },
];

const vehicles = (): Field[] => [
  {
    name: 'rego',
    headings: [
      `(vehicle)?(rego|(number|licen[cs]e|rego|registration)?plate)${NUMBER}`,
      `(vehicle)?(registration|reg|regn)${NUMBER}|vrm|vrn`,
    ],
    required: true,
    read: readPlate,
  },
  {
    name: 'state',
    headings: [
      '(rego|reg|registration|registered|plate|vehicle)state|stateofregistration',
      'state(territory)?|jurisdiction',
    ],
    blank: '',
    read: readState,
  },
  { name: 'make', headings: ['(vehicle)?(make|manufacturer)'], blank: '', read: oneLine },
  { name: 'colour', headings: [`(vehicle)?${COLOUR}`], blank: '', read: oneLine },
  { name: 'model', headings: ['(vehicle)?model'], read: oneLine },
  { name: 'bodyType', headings: ['(vehicle)?body(type|style)?', 'vehicletype'], read: oneLine },
];

function persons(): Field[] {
  const day = today();
  const whose = '(persons?|customer|client|contact)?';
  return [
    {
      name: 'id',
      headings: [`${whose}id`, '(person|customer|client|contact|name|nar)(number|no|id|key|ref)'],
      blank: '',
      read: readIdentifier,
    },
    {
      name: 'fullName',
      headings: nameHeadings(whose, `${whose}name ~surname|lastname`),
      required: true,
      read: oneLine,
    },
    {
      name: 'dob',
      headings: ['(dob|dateofbirth|birth(date|day)|born)(ddmmyy(yy)?)?'],
      blank: null,
      dated: true,
      read: (text) => readBirthDate(text, day),
    },
    addressField('address', whose),
  ];
}

const animals = (): Field[] => [
  {
    name: 'tag',
    headings: [
      `${ANIMAL}(registration|rego|council)?tag${NUMBER}`,
      `${ANIMAL}(licen[cs]e|registration|rego|reg|disc)${NUMBER}`,
    ],
    blank: '',
    read: readIdentifier,
  },
  {
    name: 'microchip',
    headings: [`${ANIMAL}(micro)?chip${NUMBER}`],
    blank: '',
    read: readMicrochip,
  },
  {
    name: 'species',
    headings: [`${ANIMAL}species`, `${ANIMAL}type`, 'animal'],
    blank: '',
    read: oneLine,
  },
  {
    name: 'breed',
    headings: [`${ANIMAL}breed(name|description)?`, '(primary|main)breed|breed1'],
    blank: '',
    read: oneLine,
  },
  {
    name: 'ownerName',
    headings: [
      ...nameHeadings(OWNER, `(registered)?${OWNER}(name)?`),
      ...nameHeadings('', 'fullname'),
    ],
    blank: '',
    read: oneLine,
  },
  addressField('ownerAddress', `${OWNER}?`),
  { name: 'name', headings: [`${ANIMAL}name`], read: oneLine },
  { name: 'colour', headings: [`${ANIMAL}${COLOUR}`], read: oneLine },
  { name: 'sex', headings: [`${ANIMAL}(sex|gender)`], read: oneLine },
];

/** What a file of each kind holds. A record also needs one of `anyOf`. */
export const listFields: Record<ReferenceList, { fields: () => Field[]; anyOf?: string[] }> = {
  offences: { fields: offences },
  vehicles: { fields: vehicles },
  persons: { fields: persons },
  animals: { fields: animals, anyOf: ['tag', 'microchip'] },
};
