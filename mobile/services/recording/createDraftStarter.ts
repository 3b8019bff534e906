import {
  anotherOffenceAfter,
  blankDraft,
  nextVehicleAfter,
  type Category,
  type DraftFields,
  type Notice,
} from '@field-notices/domain';
import type { Core } from '../createCore';
import { findNotice } from '../notices/noticeRows';
import { Refusal } from '../Refusal';
import type { Draft, Drafts } from './createDrafts';
import type { History } from './createHistory';

export interface DraftStarter {
  lastCategory(): Promise<Category>;
  blank(category: Category): Promise<Draft>;
  nextVehicle(noticeId: string): Promise<Draft>;
  anotherOffence(noticeId: string): Promise<Draft>;
  /**
   * True for a draft that was begun here and now, until `settle` is called. It is held in memory,
   * so a draft that is resumed in another street never takes that street's position.
   */
  isFresh(draftId: string): boolean;
  settle(draftId: string): void;
}

interface Parts {
  drafts: Drafts;
  history: History;
  copyPhotos(fromId: string, toDraftId: string): Promise<unknown>;
}

const LAST_CATEGORY = 'lastCategory';

export function createDraftStarter(
  { database, viewer, clock, preferences }: Core,
  { drafts, history, copyPhotos }: Parts,
): DraftStarter {
  const fresh = new Set<string>();

  async function startHere(fields: DraftFields): Promise<Draft> {
    await preferences.mine.set(LAST_CATEGORY, fields.category);
    const draft = await drafts.start(
      fields.category === 'vehicle'
        ? { ...fields, subject: { ...fields.subject, state: (await history.habits()).state } }
        : fields,
    );
    fresh.add(draft.id);
    return draft;
  }

  async function issued(noticeId: string): Promise<Notice> {
    const notice = await findNotice(database, viewer.user(), noticeId);
    if (!notice) throw new Refusal('notFound');
    return notice;
  }

  return {
    lastCategory: async () => (await preferences.mine.get<Category>(LAST_CATEGORY)) ?? 'vehicle',
    blank: (category) => startHere(blankDraft(category, clock.now()) as DraftFields),
    nextVehicle: async (noticeId) =>
      startHere(nextVehicleAfter(await issued(noticeId), clock.now())),

    async anotherOffence(noticeId) {
      const draft = await drafts.start(anotherOffenceAfter(await issued(noticeId)));
      try {
        await copyPhotos(noticeId, draft.id);
      } catch (error) {
        // A draft with only some of the photos could be issued without anyone noticing.
        await drafts.discard(draft.id);
        throw error;
      }
      return draft;
    },

    isFresh: (draftId) => fresh.has(draftId),
    settle: (draftId) => void fresh.delete(draftId),
  };
}
