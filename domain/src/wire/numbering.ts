import { z } from 'zod';
import { numberBlockSchema } from '../numbering';
import { replySchema } from './envelope';

/** `POST /number-blocks`. A repeated `requestId` gets the same block, which takes it as its id. */
export const blockRequestSchema = z.object({
  requestId: z.uuid(),
  deviceId: z.uuid(),
});
export type BlockRequest = z.infer<typeof blockRequestSchema>;

export const blockReplySchema = replySchema.extend({ block: numberBlockSchema });
export type BlockReply = z.infer<typeof blockReplySchema>;
