import type {z} from 'zod';
import type {Role} from '../roles';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** With `:name` for each key of `params`. */
  path: string;
  roles: readonly Role[] | 'anyone';
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is sent as multipart fields, those that are not text as JSON, beside a PNG file named `image`. */
  multipart?: true;
  /** The body is a file's bytes. */
  upload?: {maxBytes: number};
  /** A schema for JSON, or `file` for a download. */
  response: z.ZodType | 'file';
}

export const route = <const Definition extends RouteDefinition>(definition: Definition): Definition => definition;

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type RouteInput<R extends RouteDefinition> = {[P in Part & keyof R]: z.input<R[P]>};

/** What a handler gets, with defaults filled in. */
export type RouteRequest<R extends RouteDefinition> = {[P in Part & keyof R]: z.output<R[P]>};

export type RouteResponse<R extends RouteDefinition> = R['response'] extends z.ZodType
  ? z.output<R['response']>
  : never;

/** On every answer: the version below which an app asks its user to update. Nothing is refused for it. */
export const OLDEST_APP_HEADER = 'wdm-oldest-app';
