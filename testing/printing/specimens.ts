import { noticeSchema, type Category, type Notice, type Subjects } from '@field-notices/domain';

const ID = '7b0f6c1e-5a52-4d0b-9a55-0c3f1d2e4a68';

const SUBJECTS: Subjects = {
  vehicle: {
    rego: '1OB0CD',
    state: 'VIC',
    make: 'Toyota',
    model: 'Corolla',
    colour: 'Silver',
    bodyType: 'Hatchback',
    restriction: '2P 8am–6pm Mon–Fri',
    bay: '4127',
    firstSeenAt: '2027-03-01T11:42:00.000+11:00',
  },
  person: {
    kind: 'individual',
    fullName: 'Nguyễn Thị Ánh',
    dob: '1984-07-19',
    address: '8/41 Wattlebird Parade\nKurrajong Creek VIC 3999',
    idType: 'Driver licence',
    idNumber: '087654321',
    idNotSighted: false,
  },
  animal: {
    tag: 'S107948',
    microchip: '956000004471203',
    species: 'Dog',
    breed: 'Kelpie cross',
    colour: 'Black and tan',
    sex: 'Female',
    description: 'White blaze, red collar',
    ownerName: 'Siobhan O’Brien',
    ownerAddress: '17 Ironbark Lane, Kurrajong Creek VIC 3999',
  },
};

const OFFENCES: Record<Category, [code: string, cents: number, words: string, law: string]> = {
  vehicle: [
    '0701',
    9900,
    'Parked for longer than the time shown on the sign',
    'Road Rules, rule 205',
  ],
  person: ['L210', 39500, 'Left litter in a public place', 'Community Local Law, clause 31(1)'],
  animal: ['A104', 21000, 'Dog wandering at large', 'Animal Management Local Law, clause 12'],
};

/** An ordinary notice from a fictional council, with every optional part filled in. */
export function specimenNotice(category: Category): Notice {
  const [offenceCode, penaltyCents, description, legislationRef] = OFFENCES[category];
  return noticeSchema.parse({
    id: ID,
    orgId: ID,
    issuedBy: ID,
    deviceId: ID,
    noticeNumber: 'KC0001234',
    paymentReference: 'KC00012344',
    officer: { displayName: 'Sample Ranger', officerNumber: 'R1042' },
    category,
    subject: SUBJECTS[category],
    offenceCode,
    offence: { description, legislationRef },
    penaltyCents,
    latitude: -37.81363,
    longitude: 144.96306,
    accuracyMetres: 6,
    address: 'Outside 112 Station Street, Kurrajong Creek',
    notes: 'Private note for the back office',
    createdAt: '2027-03-01T14:05:00.000+11:00',
    occurredAt: '2027-03-01T14:05:00.000+11:00',
    issuedAt: '2027-03-01T14:07:00.000+11:00',
    dueDate: '2027-03-29',
    clockSkewMs: 0,
    evidence: [],
    council: {
      name: 'Kurrajong Creek Council',
      phone: '(03) 5550 0142',
      email: 'fines@council.example',
      website: 'council.example/fines',
      postalAddress: 'PO Box 100, Kurrajong Creek VIC 3999',
      paymentInstructions:
        'Pay online at council.example/pay, by phone on (03) 5550 0142, by BPAY, or in person at the Civic Centre. Quote the payment reference.',
      paymentUrl: 'https://council.example/pay?ref={reference}',
      bpayBillerCode: '000000',
      sample: true,
    },
  });
}

const FILLED = ['council', 'subject', 'offence', 'officer'] as const;
const HAS_A_FORMAT = /^(rego|kind|dob|firstSeenAt|paymentUrl|bpayBillerCode)$/;

/** A notice in which every free text is `words`, whatever that field's own limit. */
export function noticeFilledWith(category: Category, words: string): Notice {
  const notice = { ...specimenNotice(category), address: words, offenceCode: words };
  const fill = ([field, value]: [string, unknown]): [string, unknown] => [
    field,
    typeof value === 'string' && !HAS_A_FORMAT.test(field) ? words : value,
  ];
  const parts = FILLED.map((part) => [
    part,
    Object.fromEntries(Object.entries(notice[part]).map(fill)),
  ]);
  return { ...notice, ...Object.fromEntries(parts) } as Notice;
}
