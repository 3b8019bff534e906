import { NO_POSITION, type Position } from '@field-notices/domain';
import { useEffect, useRef } from 'react';
import { useServices } from '@/context/useServices';

/** Follows the GPS while the camera is open. A shot takes the latest fix, and never waits for one. */
export function useShotPosition(): () => Position {
  const { followPosition } = useServices();
  const latest = useRef(NO_POSITION);
  useEffect(() => followPosition((fix) => (latest.current = fix)), [followPosition]);
  return () => latest.current;
}
