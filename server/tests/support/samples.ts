import {
  NO_POSITION,
  councilSchema,
  dueDateFor,
  noticeSchema,
  officerOf,
  paymentReferenceFor,
  toStamp,
  vehicleRules,
  type Evidence,
  type FieldEvent,
  type Notice,
  type Offence,
  type User,
} from '@field-notices/domain';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Database } from '../../src/database/Database';
import { saveOrganisation } from '../../src/reference/organisations';
import { replaceList } from '../../src/reference/replaceList';

export const OFFENCE: Offence = {
  code: 'P101',
  category: 'vehicle',
  description: 'Parked for longer than the period shown on the sign',
  penaltyCents: 9900,
  legislationRef: 'Road Rules r 205',
  active: true,
};

const COUNCIL = councilSchema.parse({ name: 'Test Council' });

/** The least that a council must import before it can issue. */
export async function setUpCouncil(database: Database, orgId: string): Promise<void> {
  await saveOrganisation(database, orgId, { ...COUNCIL, prefix: 'KC' });
  await replaceList(database, orgId, 'offences', [OFFENCE]);
}

export const stampNow = (laterMs = 0): string => toStamp(Date.now() + laterMs, 600);

interface Officer {
  user: User;
  deviceId: string;
}

/** A vehicle notice, as this officer's phone would freeze it. */
export function noticeBy(
  { user, deviceId }: Officer,
  noticeNumber: string,
  changes: object = {},
): Notice {
  const issuedAt = stampNow();
  return noticeSchema.parse({
    id: randomUUID(),
    noticeNumber,
    orgId: user.orgId,
    issuedBy: user.id,
    deviceId,
    officer: officerOf(user),
    category: 'vehicle',
    subject: { ...vehicleRules.blank, rego: 'ABC123', state: 'VIC' },
    offenceCode: OFFENCE.code,
    offence: OFFENCE,
    penaltyCents: OFFENCE.penaltyCents,
    ...NO_POSITION,
    address: '12 High Street',
    notes: '',
    createdAt: issuedAt,
    occurredAt: issuedAt,
    issuedAt,
    dueDate: dueDateFor(issuedAt, 28),
    paymentReference: paymentReferenceFor(noticeNumber),
    clockSkewMs: 0,
    evidence: [],
    council: COUNCIL,
    ...changes,
  });
}

export const printedBy = ({ user }: Officer, notice: Notice): FieldEvent => ({
  id: randomUUID(),
  infringementId: notice.id,
  userId: user.id,
  officer: officerOf(user),
  at: stampNow(),
  action: 'printed',
});

export const sha256Of = (bytes: Buffer): string => createHash('sha256').update(bytes).digest('hex');

export interface Upload {
  evidence: Evidence;
  bytes: Buffer;
}

export const photoBy = (
  { user }: Officer,
  notice: Pick<Notice, 'id'>,
  changes: Partial<Evidence> = {},
  bytes: Buffer = randomBytes(2000),
): Upload => ({
  bytes,
  evidence: {
    id: randomUUID(),
    infringementId: notice.id,
    kind: 'photo',
    mediaType: 'image/jpeg',
    sha256: sha256Of(bytes),
    sizeBytes: bytes.length,
    capturedAt: stampNow(),
    capturedBy: user.id,
    officer: officerOf(user),
    durationSec: null,
    label: null,
    addedAfterIssue: true,
    ...NO_POSITION,
    ...changes,
  },
});
