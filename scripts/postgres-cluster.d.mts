export interface Cluster {
  url: string;
  restart(mode: 'fast' | 'immediate'): Promise<unknown>;
  stop(): Promise<void>;
}

export function postgresProgram(name: string): string;
export function freePort(): Promise<number>;
export function startCluster(): Promise<Cluster>;
