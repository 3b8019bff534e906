import type { Officer } from '@field-notices/domain';

export const formatOfficer = ({ displayName, officerNumber }: Officer): string =>
  `${displayName} (${officerNumber})`;
