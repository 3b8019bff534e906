import { TEXT_LIMITS, metresBetween } from '@field-notices/domain';
import type { History } from './createHistory';
import type { Fix, LocationHardware } from './RecordingHardware';

export interface PlaceListener {
  /** Each fix is better than the last. */
  onFix(fix: Fix): void;
  onAddress(address: string): void;
  /** The GPS has been switched off again. An address may still follow. */
  onEnd(denied: boolean): void;
}

const GOOD_METRES = 10;
/** A rougher fix could name the wrong street. */
const NAMEABLE_METRES = 50;
const RENAME_METRES = 15;
/** After this long, the ranger may no longer be standing at the offence. */
const SEARCH_MS = 60_000;

const roughness = (fix: Fix): number => fix.accuracyMetres ?? Infinity;

/** Finds where the ranger is standing. Returns the function after which nothing more is reported. */
export function locate(
  gps: LocationHardware,
  history: History,
  listener: PlaceListener,
): () => void {
  let best: Fix | null = null;
  let named: Fix | null = null;
  let searching = true;
  let cancelled = false;
  const began = Date.now();
  const deadline = setTimeout(() => end(), SEARCH_MS);

  function end(denied = false): void {
    if (!searching) return;
    searching = false;
    clearTimeout(deadline);
    // Later, because a fix can end the search before the watch has been handed back.
    queueMicrotask(() => void watching.then((stop) => stop()));
    if (!cancelled) listener.onEnd(denied);
  }

  // The nearby notice answers at once. The geocoder's answer is better, when there is one.
  async function name(fix: Fix): Promise<void> {
    named = fix;
    for (const source of [() => history.streetNear(fix), () => gps.addressAt(fix)]) {
      const address = await source().catch(() => '');
      if (cancelled || named !== fix) return;
      if (address) listener.onAddress(address.slice(0, TEXT_LIMITS.address));
    }
  }

  function onFix(fix: Fix): void {
    // Timers stand still while the app is in the background.
    if (Date.now() - began > SEARCH_MS) end();
    if (!searching || (best && roughness(fix) >= roughness(best))) return;
    best = fix;
    listener.onFix(fix);
    const moved = !named || metresBetween(named, fix) > RENAME_METRES;
    if (moved && roughness(fix) <= NAMEABLE_METRES) void name(fix);
    if (roughness(fix) <= GOOD_METRES) end();
  }

  const watching = gps.watch({ onFix, onDenied: () => end(true) }).catch(() => {
    end();
    return () => undefined;
  });

  return () => {
    cancelled = true;
    end();
  };
}
