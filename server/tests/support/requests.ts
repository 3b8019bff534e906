import type { FieldEvent, Notice, WithdrawRequest } from '@field-notices/domain';
import { randomUUID } from 'node:crypto';
import type { Upload } from './samples';

/** A call that `app.inject` and `fetch` can both make. */
export interface ApiRequest {
  method: 'GET' | 'PUT' | 'POST';
  url: string;
  headers?: Record<string, string>;
  payload?: string | Buffer;
}

export const json = (method: 'PUT' | 'POST', url: string, body: unknown): ApiRequest => ({
  method,
  url,
  headers: { 'content-type': 'application/json' },
  payload: JSON.stringify(body),
});

export const get = (url: string, query: Record<string, string> = {}): ApiRequest => ({
  method: 'GET',
  url: `${url}?${new URLSearchParams(query)}`,
});

export const askForBlock = (deviceId: string, requestId: string = randomUUID()): ApiRequest =>
  json('POST', '/number-blocks', { requestId, deviceId });

export const putNotice = (notice: Notice): ApiRequest =>
  json('PUT', `/infringements/${notice.id}`, notice);

export const putEvent = (event: FieldEvent): ApiRequest =>
  json('PUT', `/infringements/${event.infringementId}/events/${event.id}`, event);

export const withdraw = (notice: Notice, body: Partial<WithdrawRequest> = {}): ApiRequest =>
  json('POST', `/infringements/${notice.id}/withdraw`, {
    reason: 'The plate was misread',
    ...body,
  });

const evidenceUrl = ({ evidence }: Upload): string =>
  `/infringements/${evidence.infringementId}/evidence/${evidence.id}`;

export const getEvidence = (upload: Upload): ApiRequest => get(evidenceUrl(upload));

export function putEvidence(upload: Upload): ApiRequest & { payload: Buffer } {
  const boundary = `boundary-${upload.evidence.id}`;
  const heading = (name: string): string =>
    `--${boundary}\r\nContent-Disposition: form-data; name=${name}\r\n\r\n`;
  const metadata = `${heading('"metadata"')}${JSON.stringify(upload.evidence)}\r\n`;
  return {
    method: 'PUT',
    url: evidenceUrl(upload),
    headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
    payload: Buffer.concat([
      Buffer.from(metadata + heading('"file"; filename="evidence"')),
      upload.bytes,
      Buffer.from(`\r\n--${boundary}--\r\n`),
    ]),
  };
}

export const fetchAs = (
  address: string,
  token: string,
  { method, url, headers, payload }: ApiRequest,
): Promise<Response> =>
  fetch(address + url, {
    method,
    headers: { ...headers, authorization: `Bearer ${token}` },
    body: payload as BodyInit | undefined,
  });
