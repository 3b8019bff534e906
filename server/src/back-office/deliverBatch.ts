import pMap from 'p-map';
import { Refusal, type BackOffice } from './connectBackOffice';
import type { BackOfficeMessage } from './messages';
import { FILES_AT_ONCE, readEvidence } from './readEvidence';

type Refused = [messageId: string, reason: string][];

function refusedBy(error: unknown, { id }: BackOfficeMessage): Refused {
  if (error instanceof Refusal) return [[id, error.message]];
  throw error;
}

/** Halves a batch that is refused as a whole, until the message at fault stands alone. */
async function post(backOffice: BackOffice, messages: BackOfficeMessage[]): Promise<Refused> {
  const [first] = messages;
  if (!first) return [];
  try {
    return [...(await backOffice.postMessages(messages))];
  } catch (error) {
    const refused = refusedBy(error, first);
    if (messages.length === 1) return refused;
    const half = Math.ceil(messages.length / 2);
    return [
      ...(await post(backOffice, messages.slice(0, half))),
      ...(await post(backOffice, messages.slice(half))),
    ];
  }
}

/** Sends files, then the messages that name them. Returns why any was refused; throws on an outage. */
export async function deliverBatch(
  backOffice: BackOffice,
  evidenceDir: string,
  messages: BackOfficeMessage[],
): Promise<Map<string, string>> {
  async function put(message: BackOfficeMessage): Promise<Refused> {
    if (message.type !== 'evidence') return [];
    const { evidence } = message;
    const file = await readEvidence(evidenceDir, evidence);
    if ('fault' in file) return [[message.id, file.fault]];
    try {
      await backOffice.putFile(evidence.sha256, evidence.mediaType, file.bytes);
      return [];
    } catch (error) {
      return refusedBy(error, message);
    }
  }
  const withoutFile = new Map((await pMap(messages, put, { concurrency: FILES_AT_ONCE })).flat());
  const ready = messages.filter(({ id }) => !withoutFile.has(id));
  return new Map([...withoutFile, ...(await post(backOffice, ready))]);
}
