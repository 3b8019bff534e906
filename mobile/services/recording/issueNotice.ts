import { freezeNotice, openingEvents, type Notice } from '@field-notices/domain';
import type { Core } from '../createCore';
import { findNotice, insertEvents, insertNotice } from '../notices/noticeRows';
import { takeNumber } from '../numbering/numberBlocks';
import { Refusal } from '../Refusal';
import { enqueue } from '../sync/outboxRows';
import { findDraft } from './createDrafts';
import { reviewDraft, type Proposal } from './reviewDraft';

/** What the ranger saw on Review. Issue is refused if any of it is no longer so. */
export type Terms = Pick<Notice, 'penaltyCents' | 'dueDate'> & Partial<Proposal>;

/** Numbers, locks and queues a draft in one transaction. A second tap gets the same notice. */
export async function issueNotice(
  { database, viewer, clock }: Core,
  draftId: string,
  shown: Terms,
  cameraDenied: boolean,
): Promise<Notice> {
  const user = viewer.enabledUser();
  return database.write(['drafts', 'notices', 'evidence', 'numbers', 'outbox'], async (sql) => {
    const draft = await findDraft(sql, user, draftId);
    if (!draft) {
      const issued = await findNotice(sql, user, draftId);
      if (!issued) throw new Refusal('notFound');
      return issued;
    }

    const review = await reviewDraft(sql, clock, draft);
    const { proposal, offence, organisation, evidence, at: issuedAt } = review;
    if (review.clock.state === 'wrong') throw new Refusal('clockWrong');
    if (review.photosSaving) throw new Refusal('photosSaving');
    if (!proposal || !offence || review.errors.length > 0) throw new Refusal('incomplete');
    if (cameraDenied && draft.fields.category === 'vehicle') throw new Refusal('incomplete');
    if (JSON.stringify({ ...proposal, ...shown }) !== JSON.stringify(proposal)) {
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
      clockSkewMs: review.clock.skewMs,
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
