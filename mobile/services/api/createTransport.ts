import type { Reply, Stamp } from '@field-notices/domain';
import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { z } from 'zod';
import type { Clock } from '../device/ports';
import { ApiFailure, failureFrom } from './ApiFailure';

/** Android's HTTP client would otherwise wait for ever. */
export const REQUEST_TIMEOUT_MS = 30_000;

export interface Credentials {
  /** Throws an `ApiFailure` when there is no token to send. */
  token(): Promise<string>;
  rejected(token: string, failure: ApiFailure): Promise<void>;
}

export interface Transport {
  /** Any answer at all, whatever its status. */
  send(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>>;
  /** Succeeds only on an answer that parses as `schema`. */
  call<T extends Reply>(schema: z.ZodType<T>, request: AxiosRequestConfig): Promise<T>;
}

/** Hears each of our replies before its caller does, with the device's time when it was asked for. */
export type ReplyListener = (reply: Reply, askedAt: Stamp) => Promise<void>;

export function createTransport(
  http: AxiosInstance,
  clock: Clock,
  onReply: ReplyListener,
): Transport {
  async function send(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    try {
      return await http.request({ timeout: REQUEST_TIMEOUT_MS, validateStatus: null, ...request });
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      throw new ApiFailure('unreachable', 'The server could not be reached');
    }
  }

  async function call<T extends Reply>(
    schema: z.ZodType<T>,
    request: AxiosRequestConfig,
  ): Promise<T> {
    const askedAt = clock.now();
    const { status, data } = await send(request);
    const reply = status < 300 ? schema.safeParse(data).data : undefined;
    if (!reply) throw failureFrom(status, data);
    await onReply(reply, askedAt);
    return reply;
  }

  return { send, call };
}
