export interface Fix {
  latitude: number;
  longitude: number;
  accuracyMetres: number | null;
}

export interface FixListener {
  onFix(fix: Fix): void;
  /** The ranger, or the phone's settings, refused the app its position. */
  onDenied(): void;
}

export interface LocationHardware {
  /** Whether watching would need no prompt. */
  isPermitted(): Promise<boolean>;
  /** Asks permission if need be, then reports new fixes. Resolves to the function that stops it. */
  watch(listener: FixListener): Promise<() => void>;
  /** The phone's own geocoder. Blank, or a rejection, where it cannot say. */
  addressAt(fix: Fix): Promise<string>;
}

export interface RecordingHardware {
  location: LocationHardware;
}
