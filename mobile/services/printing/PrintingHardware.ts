export type PrintingHardware = object;
