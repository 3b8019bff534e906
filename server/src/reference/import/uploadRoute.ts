import { SERVICE_NAME, replySchema } from '@field-notices/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';
import { z } from 'zod';
import { ApiError } from '../../api/ApiError';
import type { ApiRoutes } from '../../api/ApiRoutes';
import { envelopeOf } from '../../api/envelope';
import { importFile } from './importFile';
import { IMPORT_KINDS, importOptionsSchema } from './importOptions';
import { PROGRESS_TYPE, emptyReport, importReportSchema, type ImportReport } from './importReport';
import { checkFileSize } from './limits';

const PROGRESS_INTERVAL_MS = 1000;

async function* withinLimit(body: Readable): AsyncGenerator<Buffer> {
  let bytes = 0;
  for await (const block of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    checkFileSize((bytes += block.length));
    yield block;
  }
}

/** Keeps the body on disk while `work` runs, so that a slow upload holds no transaction open. */
async function withUpload(
  request: FastifyRequest,
  work: (path: string) => Promise<void>,
): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'field-notices-import-'));
  try {
    const path = join(folder, 'upload');
    await pipeline(withinLimit(request.raw), createWriteStream(path));
    await work(path);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** The status has been sent by the time the outcome is known, so a refusal is the last line too. */
function sendProgress(reply: FastifyReply, report: ImportReport): (outcome: object) => void {
  const lines = new PassThrough();
  const timer = setInterval(() => {
    lines.write(`${JSON.stringify({ rowsRead: report.rows + report.badRows })}\n`);
  }, PROGRESS_INTERVAL_MS);
  void reply.type(PROGRESS_TYPE).header('x-accel-buffering', 'no').send(lines);
  return (outcome) => {
    clearInterval(timer);
    lines.end(`${JSON.stringify(outcome)}\n`);
  };
}

function lastLineFor(error: unknown, request: FastifyRequest): object {
  if (error instanceof ApiError) {
    return { service: SERVICE_NAME, code: error.code, message: error.message, ...error.details };
  }
  request.log.error({ err: error }, 'import failed');
  return lastLineFor(new ApiError('internal', 'The import failed. Try again shortly.'), request);
}

export const uploadRoute: ApiRoutes = async (app, { database, orgId }) => {
  // Imports take turns, so that a job that sends all its lists at once needs the memory of one.
  const inTurn = pLimit(1);
  // The bytes say what a file is. Tools label an upload with all sorts of types.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.put(
    '/reference/:kind',
    {
      config: { access: 'backOffice' },
      schema: {
        summary: "Replaces a whole list, or the organisation's settings",
        description: `The body is a CSV or xlsx file. Accept ${PROGRESS_TYPE} to follow progress.`,
        params: z.object({ kind: z.enum(IMPORT_KINDS) }),
        querystring: importOptionsSchema,
        response: { 200: replySchema.extend(importReportSchema.shape) },
      },
    },
    async (request, reply) => {
      const { headers, params, query: options } = request;
      checkFileSize(Number(headers['content-length'] ?? 0));
      if (/^multipart\//i.test(headers['content-type'] ?? '')) {
        throw new ApiError('unsupportedType', 'Send the file itself as the body, not a form.');
      }

      const report = emptyReport();
      let finish = (outcome: object): void => void (reply as FastifyReply).send(outcome);
      let following = false;
      try {
        await withUpload(request, (path) => {
          following = headers.accept === PROGRESS_TYPE;
          if (following) finish = sendProgress(reply, report);
          return inTurn(importFile, database, orgId, { ...params, path, options }, report);
        });
        request.log.info({ ...params, rows: report.rows, ...report.changes }, 'imported');
        finish({ ...envelopeOf(request), ...report });
      } catch (error) {
        if (!following) throw error;
        finish(lastLineFor(error, request));
      }
      return reply;
    },
  );
};
