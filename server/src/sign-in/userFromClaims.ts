import { TEXT_LIMITS, cleanText, type Role, type User } from '@field-notices/domain';
import { ApiError } from '../api/ApiError';
import type { DirectoryOptions } from './connectDirectory';
import { orgIdFor, userIdFor } from './ids';

const textOf = (claim: unknown): string =>
  typeof claim === 'string' || typeof claim === 'number' ? cleanText(String(claim)) : '';

function roleOf(claim: unknown): Role | undefined {
  const held = Array.isArray(claim) ? claim.map((role) => textOf(role).toLowerCase()) : [];
  return (['supervisor', 'ranger'] as const).find((role) => held.includes(role));
}

/** Reads a checked Entra ID token. People are known by `oid`, as `sub` differs for each app. */
export function userFromClaims(
  claims: Record<string, unknown>,
  { tenantId, officerNumberClaim = 'employeeId' }: DirectoryOptions,
): User {
  const directoryId = textOf(claims.oid);
  if (!directoryId) throw new ApiError('signInFailed', 'The directory sent no "oid" claim');
  const id = userIdFor(tenantId, directoryId);

  const role = roleOf(claims.roles);
  if (!role) {
    throw new ApiError('notEnabled', 'Your account is not enabled for infringements', {
      userId: id,
    });
  }

  const officerNumber = textOf(claims[officerNumberClaim]);
  if (!officerNumber || officerNumber.length > TEXT_LIMITS.short) {
    throw new ApiError(
      'noOfficerNumber',
      `Your account has no officer number. Ask your administrator to set "${officerNumberClaim}"`,
    );
  }

  const displayName = cleanText(textOf(claims.name).slice(0, TEXT_LIMITS.name)) || officerNumber;
  return { id, directoryId, displayName, officerNumber, role, orgId: orgIdFor(tenantId) };
}
