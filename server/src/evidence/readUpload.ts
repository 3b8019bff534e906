import { MAX_EVIDENCE_BYTES, evidenceSchema, type Evidence } from '@field-notices/domain';
import type { FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import { z } from 'zod';
import { ApiError } from '../api/ApiError';

export const UPLOAD_LIMITS = {
  fileSize: MAX_EVIDENCE_BYTES,
  fieldSize: 16 * 1024,
  files: 1,
  fields: 1,
};

const tooLarge = (): ApiError =>
  new ApiError('tooLarge', `Evidence can be at most ${MAX_EVIDENCE_BYTES / 1024 / 1024} MB`);

const unsupported = (): ApiError =>
  new ApiError('unsupportedType', 'Photos must be JPEG, and audio MP4, WebM or Ogg');

function parseMetadata(value: unknown): Evidence {
  // The parser has already read the JSON if the part was labelled as such.
  const parsed = evidenceSchema.safeParse(typeof value === 'string' ? JSON.parse(value) : value);
  if (parsed.error) {
    const { issues } = parsed.error;
    if (issues.some(({ path, code }) => path[0] === 'sizeBytes' && code === 'too_big'))
      throw tooLarge();
    if (issues.length === 1 && issues[0]?.path[0] === 'mediaType') throw unsupported();
    throw new ApiError('invalid', z.prettifyError(parsed.error));
  }
  const { kind, mediaType } = parsed.data;
  if ((kind === 'photo') !== mediaType.startsWith('image/')) throw unsupported();
  return parsed.data;
}

/** Reads as far as the start of the file, so that a refusal need not wait for the rest. */
export async function readUpload(
  request: FastifyRequest,
): Promise<{ evidence: Evidence; bytes: Readable }> {
  if (!request.isMultipart()) throw new ApiError('unsupportedType', 'Send multipart/form-data');
  if (
    Number(request.headers['content-length']) >
    MAX_EVIDENCE_BYTES + 2 * UPLOAD_LIMITS.fieldSize
  ) {
    throw tooLarge();
  }
  try {
    const part = await request.file();
    const metadata = part?.fields.metadata;
    if (part && metadata && 'value' in metadata) {
      return { evidence: parseMetadata(metadata.value), bytes: part.file };
    }
  } catch (error) {
    // What else can fail here is a malformed body, which the next line describes.
    if (error instanceof ApiError) throw error;
  }
  throw new ApiError('invalid', 'Send a "metadata" field of JSON, then a "file" part');
}
