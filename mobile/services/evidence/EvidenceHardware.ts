export type EvidenceHardware = object;
