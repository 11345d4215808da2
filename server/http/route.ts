import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Access, MemberAccess } from '../access';
import type { Caller } from '../auth/sign-ins';
import type { Services } from '../services';
import type { Limiter } from './rate-limits';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export interface Call<
  Who extends Access = Access,
  Params extends string = string,
  Body = unknown,
  Query = unknown,
> {
  services: Services;
  caller: Who extends 'anyone' ? Caller | undefined : Caller;
  /** An `:id` of `me` has been replaced by the caller's id. */
  params: Record<Params, string>;
  body: Body;
  query: Query;
  request: Request;
  response: Response;
  limit: Limiter;
}

interface RouteOptions<Who extends Access, Params extends string, Body, Query, Reply> {
  summary: string;
  access: Who;
  body?: z.ZodType<Body>;
  query?: z.ZodObject & z.ZodType<Query>;
  /** Without one the route answers 204, unless its handler has answered itself. */
  reply?: z.ZodType<Reply>;
  handle(call: Call<Who, Params, Body, Query>): Promise<NoInfer<Reply>>;
}

export interface Route extends RouteOptions<Access, string, unknown, unknown, unknown> {
  method: Method;
  path: string;
}

/** Declares a route once, for the router, the OpenAPI document and the access test. */
export function route<
  Signature extends `${Method} /${string}`,
  Who extends ('id' extends ParamNames<Signature> ? Access : Exclude<Access, MemberAccess>),
  Body = undefined,
  Query = undefined,
  Reply = void,
>(signature: Signature, options: RouteOptions<Who, ParamNames<Signature>, Body, Query, Reply>): Route {
  const [method, path] = signature.split(' ') as [Method, string];
  return { ...(options as Omit<Route, 'method' | 'path'>), method, path };
}
