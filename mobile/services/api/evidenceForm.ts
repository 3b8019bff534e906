import { FILE_EXTENSIONS, type Evidence } from '@field-notices/domain';

/**
 * The multipart body of an upload, as one ArrayBuffer: React Native's FormData cannot carry bytes.
 * A file cannot contain its own hash, which makes the hash a safe boundary.
 */
export function evidenceForm(
  evidence: Evidence,
  file: Uint8Array,
): { body: ArrayBuffer; contentType: string } {
  const boundary = `fn-${evidence.sha256}`;
  const fileName = `${evidence.id}.${FILE_EXTENSIONS[evidence.mediaType]}`;
  const encode = (lines: string[]): Uint8Array => new TextEncoder().encode(lines.join('\r\n'));
  const head = encode([
    `--${boundary}`,
    'Content-Disposition: form-data; name="metadata"',
    '',
    JSON.stringify(evidence),
    `--${boundary}`,
    `Content-Disposition: form-data; name="file"; filename="${fileName}"`,
    `Content-Type: ${evidence.mediaType}`,
    '',
    '',
  ]);
  const tail = encode(['', `--${boundary}--`, '']);

  const body = new Uint8Array(head.length + file.length + tail.length);
  body.set(head);
  body.set(file, head.length);
  body.set(tail, head.length + file.length);
  return { body: body.buffer, contentType: `multipart/form-data; boundary=${boundary}` };
}
