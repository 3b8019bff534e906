import axios, { type AxiosAdapter } from 'axios';
import { startDemo, type Demo } from '../../server/src/demo/startDemo';

const LIST_SIZE = 50;
const sendOverHttp = axios.getAdapter('http');

/** The real API, directory login and back-office push, on data that outlives each restart. */
export class SimulatedServer {
  restarts = 0;
  private restarting = Promise.resolve();

  private constructor(
    private readonly dataDir: string,
    public demo: Demo,
  ) {}

  static async start(dataDir: string): Promise<SimulatedServer> {
    return new SimulatedServer(dataDir, await startDemo({ dataDir, listSize: LIST_SIZE }));
  }

  /** A new request waits out a restart, since the port changes. One under way is cut off. */
  readonly adapter: AxiosAdapter = async (request) => {
    await this.restarting;
    return sendOverHttp({ ...request, baseURL: this.demo.url });
  };

  restart(): Promise<void> {
    this.restarts += 1;
    return (this.restarting = this.restarting.then(async () => {
      await this.demo.close();
      this.demo = await startDemo({ dataDir: this.dataDir });
    }));
  }

  /** Takes its turn between restarts. */
  expireSession(deviceId: string | null): Promise<void> {
    return (this.restarting = this.restarting.then(async () => {
      await this.demo.database.query(
        `update sessions set expires_at = now() - interval '1 minute' where device_id = $1`,
        [deviceId],
      );
    }));
  }

  /** How many messages the back office has yet to accept. */
  async undelivered(): Promise<number> {
    const [row] = await this.demo.database.query<{ count: number }>(
      'select count(*)::int as count from deliveries',
    );
    return row?.count ?? 0;
  }
}
