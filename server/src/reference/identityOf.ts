import type { ReferenceList, ReferenceRecord } from '@field-notices/domain';

const IDENTITIES: { [List in ReferenceList]: (record: Partial<ReferenceRecord<List>>) => string } =
  {
    offences: ({ code }) => code ?? '',
    vehicles: ({ rego }) => rego ?? '',
    persons: ({ id, fullName }) => id || (fullName ?? ''),
    animals: ({ tag, microchip }) => tag || (microchip ?? ''),
  };

/**
 * What a record is known by from one import to the next. Only an offence's is unique: plates repeat
 * across states, and councils reissue tags.
 */
export const identityOf = <List extends ReferenceList>(
  list: List,
  record: Partial<ReferenceRecord<List>>,
): string => IDENTITIES[list](record);
