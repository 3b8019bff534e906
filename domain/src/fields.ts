import { z } from 'zod';
import { TEXT_LIMITS } from './text';

export const shortText = z.string().max(TEXT_LIMITS.short);
export const nameText = z.string().max(TEXT_LIMITS.name);
export const addressText = z.string().max(TEXT_LIMITS.address);
export const proseText = z.string().max(TEXT_LIMITS.prose);
export const centsSchema = z.int().min(0).max(1_000_000_000);
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** Where something happened, as far as the phone's GPS knew. */
export const positionShape = {
  latitude: z.number().min(-90).max(90).nullable(),
  longitude: z.number().min(-180).max(180).nullable(),
  accuracyMetres: z.number().min(0).nullable(),
};
export type Position = z.infer<z.ZodObject<typeof positionShape>>;
export const NO_POSITION: Position = { latitude: null, longitude: null, accuracyMetres: null };

export const CATEGORIES = ['vehicle', 'person', 'animal'] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;
