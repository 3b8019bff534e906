import { z } from 'zod';
import { positionShape, sha256Schema, type Category } from './fields';
import { formatStamp, stampSchema } from './time';
import { officerSchema } from './user';

export const evidenceKindSchema = z.enum(['photo', 'audio']);
export type EvidenceKind = z.infer<typeof evidenceKindSchema>;

export const EVIDENCE_LIMITS: Record<EvidenceKind, number> = { photo: 20, audio: 10 };
export const MAX_PHOTO_EDGE = 2048;
export const MAX_AUDIO_SECONDS = 600;
export const MAX_EVIDENCE_BYTES = 20 * 1024 * 1024;

/** Phones record AAC in MP4. Browsers may only offer Opus. */
export const FILE_EXTENSIONS = {
  'image/jpeg': 'jpg',
  'audio/mp4': 'm4a',
  'audio/webm': 'webm',
  'audio/ogg': 'ogg',
} as const;
export type MediaType = keyof typeof FILE_EXTENSIONS;

export const SUGGESTED_SHOTS = {
  vehicle: ['plate', 'position', 'sign', 'windscreen'],
  person: ['scene', 'offence'],
  animal: ['animal', 'tag', 'location'],
} as const;

/** `service` is a photo of the notice in place. */
export const shotLabelSchema = z.enum([...Object.values(SUGGESTED_SHOTS).flat(), 'service']);
export type ShotLabel = z.infer<typeof shotLabelSchema>;

/** All that is known of a photo or a clip. It never changes. */
export const evidenceSchema = z.object({
  id: z.uuid(),
  infringementId: z.uuid(),
  kind: evidenceKindSchema,
  mediaType: z.enum(Object.keys(FILE_EXTENSIONS) as MediaType[]),
  sha256: sha256Schema,
  sizeBytes: z.int().min(1).max(MAX_EVIDENCE_BYTES),
  capturedAt: stampSchema,
  capturedBy: z.uuid(),
  officer: officerSchema,
  durationSec: z.int().min(0).max(MAX_AUDIO_SECONDS).nullable(),
  label: shotLabelSchema.nullable(),
  addedAfterIssue: z.boolean(),
  ...positionShape,
});
export type Evidence = z.infer<typeof evidenceSchema>;

export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';

/** The line that is drawn onto a photo: the shutter's time and the photographer's officer number. */
export const watermarkText = ({
  capturedAt,
  officer,
}: Pick<Evidence, 'capturedAt' | 'officer'>): string =>
  `${formatStamp(capturedAt)} ${officer.officerNumber}`;

/**
 * The shot to suggest, given the labels so far in the order taken. It never returns to one that
 * was skipped, which would put a wrong label on the ranger's extra photos.
 */
export function nextShot(category: Category, taken: (ShotLabel | null)[]): ShotLabel | null {
  const shots: readonly (ShotLabel | null)[] = SUGGESTED_SHOTS[category];
  const last = taken.at(-1);
  if (last === undefined) return SUGGESTED_SHOTS[category][0];
  if (!shots.includes(last)) return null;
  return shots.slice(shots.indexOf(last) + 1).find((shot) => !taken.includes(shot)) ?? null;
}
