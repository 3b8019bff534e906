import { errorReplySchema } from '@field-notices/domain';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { request as plainRequest, type IncomingMessage } from 'node:http';
import { request as secureRequest } from 'node:https';
import { createInterface } from 'node:readline';
import { isLoopback } from '../../api/isLoopback';
import type { ImportRequest } from './importFile';
import { PROGRESS_TYPE, importReportSchema, type ImportReport } from './importReport';
import { checkFileSize } from './limits';

/** The server writes a line each second, so this much silence is a lost connection. */
const SILENCE_MS = 120_000;

export interface Server {
  address: string;
  key: string;
}

function uploadUrl(address: string, { kind, options }: ImportRequest): URL {
  if (!/^https?:\/\//.test(address) || !URL.canParse(address)) {
    throw new Error(`--server must be an address like https://notices.example.org, not ${address}`);
  }
  const url = new URL(`${address.replace(/\/+$/, '')}/reference/${kind}`);
  if (url.protocol !== 'https:' && !isLoopback(url.hostname)) {
    throw new Error('--server must be an https:// address, unless it is on this machine.');
  }
  for (const [name, value] of Object.entries(options)) {
    for (const one of [value ?? []].flat()) url.searchParams.append(name, String(one));
  }
  return url;
}

async function put(url: URL, key: string, path: string): Promise<IncomingMessage> {
  const { size } = await stat(path);
  checkFileSize(size);
  return new Promise((resolve, reject) => {
    const request = (url.protocol === 'https:' ? secureRequest : plainRequest)(url, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${key}`,
        accept: PROGRESS_TYPE,
        'content-type': 'application/octet-stream',
        'content-length': size,
      },
      timeout: SILENCE_MS,
    });
    request.on('response', (response) => resolve(response.on('close', () => request.destroy())));
    request.on('timeout', () => request.destroy(new Error('it stopped answering')));
    request.on('error', ({ message, code }: NodeJS.ErrnoException) => {
      reject(new Error(`Could not reach the server at ${url.origin}: ${message || code}`));
    });
    createReadStream(path).on('error', reject).pipe(request);
  });
}

async function* repliesOf(response: IncomingMessage): AsyncGenerator<{ rowsRead?: number }> {
  try {
    for await (const line of createInterface(response)) yield JSON.parse(line) ?? {};
  } catch {
    // A reply that is cut short or is not JSON ends with no outcome, and is reported as that.
  }
}

/** Uploads a file to a running server, and follows the import to its end. */
export async function sendFile(
  { address, key }: Server,
  request: ImportRequest,
  onProgress: (rowsRead: number) => void,
): Promise<ImportReport> {
  const url = uploadUrl(address, request);
  const response = await put(url, key, request.path);
  for await (const reply of repliesOf(response)) {
    if (reply.rowsRead !== undefined) onProgress(reply.rowsRead);
    const refusal = errorReplySchema.safeParse(reply).data;
    if (refusal) throw new Error(refusal.message);
    const report = importReportSchema.safeParse(reply).data;
    if (report) return report;
  }
  throw new Error(
    `${url.origin} answered ${response.statusCode}, but not with the outcome of an import. ` +
      'Check the address and run the command again, which is always safe.',
  );
}
