export type RecordingHardware = object;
