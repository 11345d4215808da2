import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { ProblemError, refuse, type Problem } from '@/domain/problem';
import { en } from '@/locales/en';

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
  // A proxy in between has errors of its own, in other shapes.
  const problem = error.response?.data?.error;
  // A call for bytes gets its refusal as bytes too.
  if (error.response?.status === 401 && error.config?.responseType) return { code: 'unauthorized' };
  if (error.response) return problem?.code && problem.code in en.problems ? problem : { code: 'serverError' };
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
    const reply = await client.request({ ...options, method, url, data }).catch((error: unknown) => {
      throw new ProblemError(problemOf(error));
    });
    // A Wi-Fi sign-in page answers 200 to anything, and must never be taken for the server.
    const unreadable = typeof reply.data === 'string' && reply.status !== 204 && !options?.responseType;
    return unreadable ? refuse('offline') : reply.data;
  };
}
