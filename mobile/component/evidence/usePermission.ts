import { useCallback } from 'react';
import { useLocalQuery } from '@/context/useLocalQuery';
import { useServices } from '@/context/useServices';
import type { Permission, Sensor } from '@/services/evidence/EvidenceHardware';

/** Nothing tells an app that Settings has changed, so a refusal is checked again this often. */
const RECHECK_MS = 1000;

interface PermissionState {
  /** Undefined until it has been read. */
  permission: Permission | undefined;
  ask(): Promise<Permission>;
}

export function usePermission(sensor: Sensor): PermissionState {
  const { permissions } = useServices().evidence;
  const { data } = useLocalQuery(
    ['evidence'],
    ['permission', sensor],
    () => permissions.check(sensor),
    { staleTime: 0, refetchInterval: ({ state }) => state.data === 'denied' && RECHECK_MS },
  );
  const ask = useCallback(() => permissions.ask(sensor), [permissions, sensor]);
  return { permission: data, ask };
}
