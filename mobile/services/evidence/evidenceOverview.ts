import type { Category, Evidence, UploadState, User } from '@field-notices/domain';
import type { Sql } from '../database/openDatabase';
import { findNotice } from '../notices/noticeRows';
import { findDraft } from '../recording/createDrafts';
import type { OutboxState } from '../sync/outboxRows';
import { stagedCaptures } from './captureRows';
import type { CaptureQueue, SaveFailure } from './createCaptureQueue';
import { evidenceOf } from './evidenceRows';

export interface HeldEvidence extends Evidence {
  uploadState: UploadState;
}

/** A capture that is being saved, or that could not be. */
export interface UnsavedCapture extends Pick<Evidence, 'id' | 'kind' | 'label' | 'capturedAt'> {
  failure: SaveFailure | null;
}

interface Holder {
  category: Category;
  issued: boolean;
}

export interface EvidenceOverview extends Holder {
  photos: HeldEvidence[];
  clips: HeldEvidence[];
  unsaved: UnsavedCapture[];
}

const UPLOAD_STATES: Record<OutboxState, UploadState> = {
  waiting: 'local',
  sending: 'uploading',
  retrying: 'failed',
  refused: 'failed',
};

/** The draft or notice with this id, if the user may see it. */
export async function findHolder(sql: Sql, user: User, id: string): Promise<Holder | null> {
  const draft = await findDraft(sql, user, id);
  if (draft) return { category: draft.fields.category, issued: false };
  const notice = await findNotice(sql, user, id);
  return notice && { category: notice.category, issued: true };
}

export async function evidenceOverview(
  sql: Sql,
  queue: CaptureQueue,
  user: User,
  noticeId: string,
): Promise<EvidenceOverview | null> {
  const holder = await findHolder(sql, user, noticeId);
  if (!holder) return null;
  // In this order, a capture that is saved between two reads is seen twice and never missed.
  const staged = await stagedCaptures(sql, noticeId);
  const saved = await evidenceOf(sql, noticeId);
  const outbox = await sql.all<{ id: string; state: OutboxState }>(
    'SELECT item_id AS id, state FROM outbox WHERE notice_id = ?',
    noticeId,
  );

  const held = saved.map((evidence): HeldEvidence => {
    const queued = outbox.find(({ id }) => id === evidence.id);
    const settled = holder.issued ? 'uploaded' : 'local';
    return { ...evidence, uploadState: queued ? UPLOAD_STATES[queued.state] : settled };
  });
  return {
    ...holder,
    photos: held.filter(({ kind }) => kind === 'photo'),
    clips: held.filter(({ kind }) => kind === 'audio'),
    unsaved: staged
      .filter((capture) => !saved.some(({ id }) => id === capture.id))
      .map(({ id, kind, label, capturedAt }) => ({
        id,
        kind,
        label,
        capturedAt,
        failure: queue.failureOf(id),
      })),
  };
}
