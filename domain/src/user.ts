import { z } from 'zod';
import { nameText, shortText } from './fields';

export const roleSchema = z.enum(['ranger', 'supervisor']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: z.uuid(),
  directoryId: z.string(),
  displayName: nameText,
  officerNumber: shortText.min(1),
  role: roleSchema,
  orgId: z.uuid(),
});
export type User = z.infer<typeof userSchema>;

/** Who did something, as they were known at the time. */
export const officerSchema = userSchema.pick({ displayName: true, officerNumber: true });
export type Officer = z.infer<typeof officerSchema>;

export const officerOf = ({ displayName, officerNumber }: User): Officer => ({
  displayName,
  officerNumber,
});

/** A notice's author or a supervisor may read it, print it and add evidence. */
export const mayAccess = (user: User, notice: { orgId: string; issuedBy: string }): boolean =>
  user.orgId === notice.orgId && (user.role === 'supervisor' || user.id === notice.issuedBy);
