import {
  detailErrors,
  dueDateFor,
  evidenceErrors,
  freezeNotice,
  openingEvents,
  type Notice,
} from '@field-notices/domain';
import type { Core } from '../createCore';
import { evidenceOf } from '../evidence/evidenceRows';
import { findNotice, insertEvents, insertNotice } from '../notices/noticeRows';
import { takeNumber } from '../numbering/numberBlocks';
import { findOffence, findOrganisation } from '../reference/referenceRows';
import { Refusal } from '../Refusal';
import { clockVerdict } from '../sync/clockReading';
import { enqueue } from '../sync/outboxRows';
import { findDraft } from './createDrafts';

/** The penalty and due date that the ranger saw on Review. */
export type Terms = Pick<Notice, 'penaltyCents' | 'dueDate'>;

/** Numbers, locks and queues a draft in one transaction. A second tap gets the same notice. */
export async function issueNotice(
  { database, viewer, clock }: Core,
  draftId: string,
  shown: Terms,
): Promise<Notice> {
  const user = viewer.enabledUser();
  return database.write(['drafts', 'notices', 'evidence', 'numbers', 'outbox'], async (sql) => {
    const draft = await findDraft(sql, user, draftId);
    if (!draft) {
      const issued = await findNotice(sql, user, draftId);
      if (!issued) throw new Refusal('notFound');
      return issued;
    }

    const issuedAt = clock.now();
    const { state, skewMs } = await clockVerdict(sql, clock);
    if (state === 'wrong') throw new Refusal('clockWrong');
    if (await sql.first('SELECT 1 FROM staged_captures WHERE notice_id = ?', draftId)) {
      throw new Refusal('photosSaving');
    }

    const organisation = await findOrganisation(sql);
    if (!organisation) throw new Refusal('noCouncilData');
    const offence = await findOffence(sql, draft.fields.offenceCode);
    const evidence = await evidenceOf(sql, draftId);
    const photos = evidence.filter(({ kind }) => kind === 'photo');
    const errors = [
      ...detailErrors(draft.fields, offence, issuedAt),
      ...evidenceErrors(draft.fields.category, photos.length),
    ];
    if (!offence || errors.length > 0) throw new Refusal('incomplete');

    const dueDate = dueDateFor(issuedAt, organisation.defaultDueDays);
    if (offence.penaltyCents !== shown.penaltyCents || dueDate !== shown.dueDate) {
      throw new Refusal('termsChanged');
    }

    const numbered = await takeNumber(sql);
    const notice = freezeNotice({
      draft,
      user,
      offence,
      organisation,
      evidence,
      issuedAt,
      clockSkewMs: skewMs,
      ...numbered,
    });
    await sql.run('DELETE FROM drafts WHERE id = ?', draftId);
    await insertNotice(sql, notice, 'device');
    await insertEvents(sql, openingEvents(notice));
    await sql.run('INSERT INTO unserved_notices VALUES (?)', notice.id);
    await enqueue(sql, 'notice', notice.id, notice.id);
    for (const { id } of evidence) await enqueue(sql, 'evidence', id, notice.id);
    return notice;
  });
}
