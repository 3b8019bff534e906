import { formatClockTime, formatDayFirst, type Stamp } from '@field-notices/domain';

/** `01/03/2027 09:00`, on the clock of the phone that saw it. */
export const formatWhen = (stamp: Stamp): string =>
  `${formatDayFirst(stamp)} ${formatClockTime(stamp)}`;
