import type { Fix, LocationHardware } from './RecordingHardware';

const nothing = (): void => undefined;

/** A position is an extra here, so a GPS that fails is the same as one with no fix. */
export function followPosition(gps: LocationHardware, onFix: (fix: Fix) => void): () => void {
  const watching = gps
    .isPermitted()
    .then((permitted) => (permitted ? gps.watch({ onFix, onDenied: nothing }) : nothing))
    .catch(() => nothing);
  return () => void watching.then((stop) => stop());
}
