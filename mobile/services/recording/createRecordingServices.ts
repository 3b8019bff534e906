import type { Notice } from '@field-notices/domain';
import type { Core } from '../createCore';
import type { EvidenceServices } from '../evidence/createEvidenceServices';
import { createDrafts, type Drafts } from './createDrafts';
import { createDraftStarter, type DraftStarter } from './createDraftStarter';
import { createHistory, type History } from './createHistory';
import { followPosition } from './followPosition';
import { issueNotice, type Terms } from './issueNotice';
import { locate, type PlaceListener } from './locate';
import type { Fix, RecordingHardware } from './RecordingHardware';
import { reviewDraft, type DraftReview } from './reviewDraft';

export interface RecordingServices {
  drafts: Drafts;
  startDraft: DraftStarter;
  history: History;
  locate(listener: PlaceListener): () => void;
  /** Reports each new fix until stopped. It never prompts, and is silent without permission. */
  followPosition(onFix: (fix: Fix) => void): () => void;
  /** Null once the draft is issued or discarded. */
  review(draftId: string): Promise<DraftReview | null>;
  issue(draftId: string, shown: Terms): Promise<Notice>;
}

export async function createRecordingServices(
  core: Core,
  { location }: RecordingHardware,
  { evidence }: EvidenceServices,
): Promise<RecordingServices> {
  const drafts = createDrafts(core);
  const history = createHistory(core);
  return {
    drafts,
    history,
    startDraft: createDraftStarter(core, {
      drafts,
      history,
      copyPhotos: (fromId, toDraftId) => evidence.copyPhotos(fromId, toDraftId),
    }),
    locate: (listener) => locate(location, history, listener),
    followPosition: (onFix) => followPosition(location, onFix),
    async review(draftId) {
      const draft = await drafts.get(draftId);
      return draft && reviewDraft(core.database, core.clock, draft);
    },
    async issue(draftId, shown) {
      const cameraDenied = (await evidence.permissions.check('camera')) === 'denied';
      return issueNotice(core, draftId, shown, cameraDenied);
    },
  };
}
