import { formatClockTime, formatDayFirst, type Stamp } from '@field-notices/domain';

export const momentText = (stamp: Stamp): string =>
  `${formatDayFirst(stamp)} ${formatClockTime(stamp)}`;
