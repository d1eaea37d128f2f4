import type { z } from 'zod';
import type { CurrentUser, Session } from '../auth/sessions.service.js';
import type { CacheTag } from '../codes/cache-tag.js';
import type { Role } from '../codes/people.codes.js';
import type { Context } from '../context.js';
import type { RateLimitName } from './rate-limits.js';

/** `public` needs no token, `session` a verified phone, and a list an account with such a role. */
type Access = 'public' | 'session' | readonly Role[];

export const ALL_ROLES = ['relative', 'elder', 'carer', 'staff'] as const;
export const FAMILY_ROLES = ['relative', 'elder'] as const;
export const FAMILY_AND_CARER_ROLES = [...FAMILY_ROLES, 'carer'] as const;

/** The result of a route whose `response` is a content type. */
export interface FileResponse {
  /** An async iterable is streamed, one chunk at a time. */
  content: Buffer | string | AsyncIterable<string>;
  /** Makes a browser download the file under this name. */
  fileName?: string;
}

type ResponseFormat = z.ZodType | 'image/jpeg' | 'image/png' | 'text/csv' | 'text/html' | undefined;

type HandlerResult<Response> = Response extends z.ZodType
  ? z.output<Response>
  : Response extends string
    ? FileResponse
    : void;

export interface RouteRequest<Params = unknown, Query = unknown, Body = unknown> {
  context: Context;
  /** Set unless `access` is `public`. */
  session: Session;
  /** Set when `access` is a list of roles. */
  user: CurrentUser;
  params: Params;
  query: Query;
  body: Body;
  /** The bytes of the `file` part, set when the route has `upload`. */
  file: Buffer;
}

interface RouteMetadata {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An OpenAPI path, such as `/bookings/{bookingId}`. */
  path: string;
  tags: CacheTag[];
  access: Access;
  rateLimit?: RateLimitName;
  /** Makes the request multipart: one `file` part, with `body` as its text fields. */
  upload?: { maxBytes: number };
}

interface RouteDefinition<Params, Query, Body, Response> extends RouteMetadata {
  params?: Params;
  query?: Query;
  body?: Body;
  /** A schema for JSON, which also strips undeclared properties; a content type; or none for 204. */
  response?: Response;
  handle(
    request: RouteRequest<z.output<Params>, z.output<Query>, z.output<Body>>,
  ): Promise<NoInfer<HandlerResult<Response>>>;
}

export interface Route extends RouteMetadata {
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response?: ResponseFormat;
  handle(request: RouteRequest): Promise<unknown>;
}

/** Declares a route once, for validation, the handler's types and the OpenAPI file. */
export function defineRoute<
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Response extends ResponseFormat = undefined,
>(definition: RouteDefinition<Params, Query, Body, Response>): Route {
  return definition;
}
