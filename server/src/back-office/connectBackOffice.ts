import { createHmac, randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { BackOfficeMessage } from './messages';

export interface BackOfficeAddress {
  url: string;
  /** A Standard Webhooks secret: `whsec_` and the key in base64. */
  secret: string;
}

/** The back office is there, and will not take this request. Any other error is an outage. */
export class Refusal extends Error {}

export interface BackOffice {
  putFile(sha256: string, mediaType: string, bytes: Buffer<ArrayBuffer>): Promise<void>;
  /** Returns the reason for each message that was refused, by its id. */
  postMessages(messages: BackOfficeMessage[]): Promise<Map<string, string>>;
}

const TIMEOUT_MS = 120_000;
/** What one odd message can cause, in the council's own code or in a firewall before it. */
const REFUSAL_STATUSES = [400, 403, 409, 413, 415, 422, 500];

// Any web page can answer 200. Only these replies show that the right system has stored something.
const fileReceiptSchema = z.object({ sha256: z.string() });
const batchReceiptSchema = z.object({
  accepted: z.array(z.string()),
  refused: z.array(z.object({ id: z.string(), reason: z.string() })).default([]),
});

/** The council's endpoint, spoken to as docs/back-office.md describes. */
export function connectBackOffice(
  { url, secret }: BackOfficeAddress,
  stopped: AbortSignal,
): BackOffice {
  const key = Buffer.from(secret.replace(/^whsec_/, ''), 'base64');

  async function send<Receipt>(
    request: { method: string; path: string; type: string; body: Buffer<ArrayBuffer> },
    receiptSchema: z.ZodType<Receipt>,
  ): Promise<Receipt> {
    const { method, path, type, body } = request;
    const target = new URL(url);
    target.pathname = target.pathname.replace(/\/?$/, path);
    const [id, timestamp] = [randomUUID(), String(Math.floor(Date.now() / 1000))];
    const signature = createHmac('sha256', key).update(`${id}.${timestamp}.`).update(body);
    const response = await fetch(target, {
      method,
      body,
      headers: {
        'content-type': type,
        'webhook-id': id,
        'webhook-timestamp': timestamp,
        'webhook-signature': `v1,${signature.digest('base64')}`,
      },
      redirect: 'error',
      signal: AbortSignal.any([stopped, AbortSignal.timeout(TIMEOUT_MS)]),
    });
    const receipt = receiptSchema.safeParse(await response.json().catch(() => null));
    if (response.ok && receipt.success) return receipt.data;
    const answer = `The back office answered ${response.status}`;
    if (REFUSAL_STATUSES.includes(response.status)) throw new Refusal(answer);
    throw new Error(response.ok ? `${answer} without a receipt` : answer);
  }

  return {
    async putFile(sha256, type, body) {
      const request = { method: 'PUT', path: `/files/${sha256}`, type, body };
      const receipt = await send(request, fileReceiptSchema);
      if (receipt.sha256 !== sha256) throw new Refusal('The file arrived with a different hash');
    },
    async postMessages(messages) {
      const body = Buffer.from(JSON.stringify({ messages }));
      const request = { method: 'POST', path: '/messages', type: 'application/json', body };
      const { accepted, refused } = await send(request, batchReceiptSchema);
      const reasons = new Map(messages.map(({ id }) => [id, 'The receipt did not mention it']));
      for (const id of accepted) reasons.delete(id);
      for (const { id, reason } of refused) reasons.set(id, reason);
      return reasons;
    },
  };
}
