import {
  detailErrors,
  detailWarnings,
  dueDateFor,
  evidenceErrors,
  type CalendarDate,
  type ClockVerdict,
  type DraftFields,
  type Evidence,
  type Offence,
  type Organisation,
  type Problem,
  type Stamp,
} from '@field-notices/domain';
import type { Sql } from '../database/openDatabase';
import type { Clock } from '../device/ports';
import { evidenceOf } from '../evidence/evidenceRows';
import { findOffence, findOrganisation } from '../reference/referenceRows';
import { Refusal } from '../Refusal';
import { clockVerdict } from '../sync/clockReading';
import type { Draft } from './createDrafts';

/** All that Review shows of the notice that Issue would make. */
export interface Proposal {
  fields: DraftFields;
  offenceText: Pick<Offence, 'description' | 'legislationRef'>;
  penaltyCents: number;
  dueDate: CalendarDate;
  evidenceIds: string[];
}

export interface DraftReview {
  draft: Draft;
  at: Stamp;
  offence: Offence | null;
  organisation: Organisation;
  evidence: Evidence[];
  photosSaving: boolean;
  clock: ClockVerdict;
  errors: Problem[];
  warnings: Problem[];
  /** Null until the draft has an offence. */
  proposal: Proposal | null;
}

/** Review draws this, and Issue works it out again inside its transaction, so they cannot differ. */
export async function reviewDraft(sql: Sql, clock: Clock, draft: Draft): Promise<DraftReview> {
  const { id, fields } = draft;
  const at = clock.now();
  const organisation = await findOrganisation(sql);
  if (!organisation) throw new Refusal('noCouncilData');
  const offence = await findOffence(sql, fields.offenceCode);
  // Read before the evidence, so that a photo finished between the two reads is not missed.
  const staged = await sql.first('SELECT 1 FROM staged_captures WHERE notice_id = ?', id);
  const evidence = await evidenceOf(sql, id);
  const photos = evidence.filter(({ kind }) => kind === 'photo');
  return {
    draft,
    at,
    offence,
    organisation,
    evidence,
    photosSaving: staged !== null,
    clock: await clockVerdict(sql, clock),
    errors: [
      ...detailErrors(fields, offence, at),
      ...(staged ? [] : evidenceErrors(fields.category, photos.length)),
    ],
    warnings: detailWarnings(fields, at),
    proposal: offence && {
      fields,
      offenceText: { description: offence.description, legislationRef: offence.legislationRef },
      penaltyCents: offence.penaltyCents,
      dueDate: dueDateFor(at, organisation.defaultDueDays),
      evidenceIds: evidence.map((item) => item.id),
    },
  };
}
