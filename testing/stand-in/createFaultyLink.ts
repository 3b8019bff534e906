import { ERROR_STATUS, SERVICE_NAME, type ErrorCode } from '@field-notices/domain';
import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig as Request,
} from 'axios';

export type Fault =
  /** The request never arrives. */
  | { kind: 'dropped' }
  /** The server acts on the request, and its reply never arrives. */
  | { kind: 'replyLost' }
  /** The server gets the request twice. */
  | { kind: 'repeated' }
  /** Something on the way answers with HTML. */
  | { kind: 'loginPage'; status: number }
  /** The server answers with one of its own errors. */
  | { kind: 'error'; code: ErrorCode; message?: string }
  /** The request waits before it is sent. */
  | { kind: 'delayed'; until: Promise<unknown> }
  /** The server's JSON is changed on its way back. */
  | { kind: 'altered'; change: (reply: Record<string, unknown>) => unknown };

/** Chooses the fault, if any, for a request such as `PUT /infringements/…`. */
export type FaultRule = (line: string) => Fault | undefined;

export interface FaultyLink {
  adapter: AxiosAdapter;
  /** The most recent requests, as `METHOD /path`. */
  requests: string[];
  /** Applies `fault` to matching requests until the returned function is called. */
  fail(fault: Fault, options?: { matching?: RegExp; times?: number }): () => void;
  addRule(rule: FaultRule): () => void;
}

const REQUESTS_KEPT = 1000;

export const answer = (
  config: Request,
  status: number,
  data: unknown,
  contentType = 'application/json',
): AxiosResponse => ({
  config,
  status,
  statusText: '',
  headers: { 'content-type': contentType },
  data:
    config.responseType === 'arraybuffer' && typeof data === 'string'
      ? new TextEncoder().encode(data)
      : data,
});

export const errorAnswer = (config: Request, code: ErrorCode, details: object): AxiosResponse =>
  answer(config, ERROR_STATUS[code], JSON.stringify({ service: SERVICE_NAME, code, ...details }));

async function sendWith(fault: Fault, send: AxiosAdapter, config: Request): Promise<AxiosResponse> {
  const noNetwork = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  switch (fault.kind) {
    case 'dropped':
      throw noNetwork;
    case 'replyLost':
      await send(config);
      throw noNetwork;
    case 'repeated':
      await send(config);
      return send(config);
    case 'loginPage':
      return answer(config, fault.status, '<html><h1>Guest Wi-Fi</h1></html>', 'text/html');
    case 'error':
      return errorAnswer(config, fault.code, { message: fault.message ?? fault.code });
    case 'delayed':
      await fault.until;
      return send(config);
    case 'altered': {
      const response = await send(config);
      return { ...response, data: JSON.stringify(fault.change(JSON.parse(response.data))) };
    }
  }
}

/** Puts a network that can fail or delay in front of any axios adapter. */
export function createFaultyLink(send: AxiosAdapter): FaultyLink {
  const rules = new Set<FaultRule>();
  const requests: string[] = [];

  function addRule(rule: FaultRule): () => void {
    rules.add(rule);
    return () => void rules.delete(rule);
  }

  return {
    requests,
    addRule,
    fail: (fault, { matching = /./, times = Infinity } = {}) =>
      addRule((line) => (matching.test(line) && times-- > 0 ? fault : undefined)),
    adapter(config) {
      const line = `${config.method?.toUpperCase()} ${config.url}`;
      if (requests.push(line) > REQUESTS_KEPT) requests.shift();
      for (const rule of rules) {
        const fault = rule(line);
        if (fault) return sendWith(fault, send, config);
      }
      return send(config);
    },
  };
}
