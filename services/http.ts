import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { ProblemError, type Problem } from '@/domain/problem';

export const TIMEOUT_MS = 15_000;

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Resolves with the reply's body. Every failure is a ProblemError. */
export type Request = <Reply = void>(
  method: Method,
  path: string,
  body?: unknown,
  options?: AxiosRequestConfig,
) => Promise<Reply>;

function problemOf(error: unknown): Problem {
  if (!isAxiosError<{ error?: Problem }>(error)) throw error;
  if (error.response) return error.response.data?.error ?? { code: 'serverError' };
  return { code: error.code === 'ETIMEDOUT' ? 'timeout' : 'offline' };
}

export function createHttp(baseURL: string, headers: Record<string, string> = {}): Request {
  const client = create({
    baseURL,
    headers,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  return async (method, url, data, options) => {
    try {
      return (await client.request({ ...options, method, url, data })).data;
    } catch (error) {
      throw new ProblemError(problemOf(error));
    }
  };
}
