import type { Services } from '@/app/createServices';
import type {
  Category,
  DraftFields,
  DraftFieldsOf,
  Notice,
  SubjectForms,
} from '@field-notices/domain';
import type { TestDevice } from '../device/createTestDevice';
import { addPhoto } from '../evidence/addEvidence';

export type TestDetails<C extends Category> = Partial<Omit<DraftFieldsOf<C>, 'subject'>> & {
  subject?: Partial<SubjectForms[C]>;
};

const LEAST = {
  vehicle: { rego: 'ABC123' },
  person: { fullName: 'Sam Sample' },
  animal: { tag: 'T9001' },
};

/** A draft that is ready to issue: by default a vehicle, with the first offence listed and a photo. */
export async function fillTestDraft<C extends Category>(
  device: TestDevice,
  services: Services,
  details: TestDetails<C> = {},
): Promise<string> {
  const category = details.category ?? 'vehicle';
  const { id, fields } = await services.startDraft.blank(category);
  const [offence] = await services.lookups.offences(category, '');
  await services.drafts.save(id, {
    ...fields,
    offenceCode: offence?.code,
    address: '12 High Street',
    ...details,
    subject: { ...fields.subject, ...LEAST[category], ...details.subject },
  } as DraftFields);
  if (category === 'vehicle') await addPhoto(device, services, id);
  return id;
}

/** Opens Review and taps Issue. */
export async function issueDraft(services: Services, draftId: string): Promise<Notice> {
  const proposal = (await services.review(draftId))?.proposal;
  if (!proposal) throw new Error('There is no such draft, or it has no offence');
  return services.issue(draftId, proposal);
}

export const issueTestNotice = async <C extends Category>(
  device: TestDevice,
  services: Services,
  details: TestDetails<C> = {},
): Promise<Notice> => issueDraft(services, await fillTestDraft(device, services, details));
