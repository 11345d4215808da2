import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { ProblemError, type Problem, type ProblemCode } from '@/domain/problem';
import { MAX_REQUEST_BYTES, type ApiError } from '@/domain/sync';
import type { Units } from '@/domain/units/convert';
import { describeProblem } from '@/locales/describe-problem';
import { RateLimitError } from './rate-limits';

/** Any other problem is a 400. */
const STATUS: Partial<Record<ProblemCode, number>> = {
  unauthorized: 401,
  wrongCredentials: 401,
  linkExpired: 401,
  forbidden: 403,
  deactivated: 403,
  notFound: 404,
  emailTaken: 409,
  exerciseTitleTaken: 409,
  timeTaken: 409,
  slotTaken: 409,
  slotBooked: 409,
  alreadyBooked: 409,
  alreadyStarted: 409,
  roomNotOpen: 409,
  roomClosed: 409,
  notStarted: 409,
  notBothJoined: 409,
  notEnded: 409,
  classFull: 409,
  communityNameTaken: 409,
  alreadyOnboarded: 409,
  lastAdmin: 409,
  planRunning: 409,
  requestTooLarge: 413,
  requestTooComplex: 413,
  recordsFull: 413,
  mediaFull: 413,
  photoTooLarge: 413,
  videoTooLarge: 413,
  fileTooLarge: 413,
  fileTooLong: 413,
  tooManyActivities: 413,
  wrongProvider: 403,
  needsUnit: 422,
  needsDateOrder: 422,
  rateLimited: 429,
  serverError: 500,
};

export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  params: z
    .record(z.string(), z.unknown())
    .optional()
    .describe('The limits that the message names, in metric.'),
});

export function toApiError(problem: Problem, units?: Units): ApiError {
  return { ...problem, message: describeProblem(problem, units) };
}

// Express and its body parser mark a bad request with a 4xx status.
const clientFault = z.object({ status: z.number().min(400).max(499) });

function problemOf(error: unknown): Problem {
  if (error instanceof ProblemError) return error.problem;
  const status = clientFault.safeParse(error).data?.status;
  if (status === 413) return { code: 'requestTooLarge', params: { max: MAX_REQUEST_BYTES / 2 ** 20 } };
  if (status === 404) return { code: 'notFound' };
  return { code: status ? 'malformedRequest' : 'serverError' };
}

export function answerErrors(reportError: (error: unknown) => void): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const problem = problemOf(error);
    if (problem.code === 'serverError') reportError(error);
    if (error instanceof RateLimitError) response.set('Retry-After', String(error.retryAfterSec));
    response.status(STATUS[problem.code] ?? 400).json({ error: toApiError(problem) });
  };
}
