import {routeNamed, type RouteInput, type RouteName, type RouteResponse, type Routes} from '@wdm/domain';
import axios, {type AxiosError, type AxiosResponse} from 'axios';
import {setOnline} from '../store/connection';
import {expireSession, useSession} from '../store/session';
import {ApiError} from './ApiError';
import {certificateRefused} from './certificateRefused';

export type {RouteName};
type OptionalQuery<Input> = Input extends {query: infer Query}
  ? object extends Query
    ? Omit<Input, 'query'> & {query?: Query}
    : Input
  : Input;
export type ApiInput<Name extends RouteName> = OptionalQuery<RouteInput<Routes[Name]>> &
  (Routes[Name] extends {upload: object} ? {upload: ArrayBuffer} : unknown);
export type ApiResponse<Name extends RouteName> = RouteResponse<Routes[Name]>;

const TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 300_000;
export const NOT_MODIFIED = 304;

/** Signs each request, and rejects only with `ApiError`. Screens go through `callApi` and the hooks. */
export const http = axios.create({
  timeout: TIMEOUT_MS,
  // There are no cookies, and looking for one blocks the page.
  withXSRFToken: false,
  validateStatus: status => (status >= 200 && status < 300) || status === NOT_MODIFIED,
});

const bearer = (token: string | null) => `Bearer ${token}`;

http.interceptors.request.use(request => {
  const {serverUrl, token} = useSession.getState();
  request.baseURL = serverUrl;
  if (token) request.headers.Authorization = bearer(token);
  return request;
});

/** A Wi-Fi sign-in page answers too, even with 200, and so does a proxy whose server is down. */
function isOurs({status, headers, data, config}: AxiosResponse): boolean {
  if (status === NOT_MODIFIED) return Boolean(config.headers['If-None-Match']);
  if (status >= 400) return typeof data?.code === 'string';
  return String(headers['content-type']).includes('application/json') || Boolean(headers['content-disposition']);
}

function unanswered(message: string, untrusted = false): never {
  setOnline(false, untrusted);
  throw new ApiError('offline', null, message);
}

http.interceptors.response.use(
  response => {
    if (!isOurs(response)) unanswered('The answer was not from our server');
    setOnline(true);
    return response;
  },
  (error: AxiosError<ApiError>) => {
    const {response, config, message} = error;
    // The one answer of a proxy that sending again would never change.
    if (response?.status === 413 && !isOurs(response)) throw new ApiError('unexpected', 413, message);
    if (!response || !isOurs(response)) unanswered(message, certificateRefused(error));
    setOnline(true);
    const {status, data} = response;
    // A late refusal of an earlier token must not sign out whoever has signed in since.
    if (status === 401 && config?.headers.Authorization === bearer(useSession.getState().token)) expireSession();
    throw new ApiError(data.code, status, data.message, data.params);
  },
);

interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  upload?: ArrayBuffer;
}

export function requestFor<Name extends RouteName>(name: Name, input: ApiInput<Name>) {
  const {method, path} = routeNamed(name);
  const {params, query, body} = input as RequestParts;
  const url = path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params?.[key] ?? ''));
  return {method, url, params: query, data: method === 'GET' || method === 'DELETE' ? body : (body ?? {})};
}

export async function callApi<Name extends RouteName>(
  name: Name,
  input: ApiInput<Name>,
  {idempotencyKey}: {idempotencyKey?: string} = {},
): Promise<ApiResponse<Name>> {
  const {upload} = input as RequestParts;
  const response = await http.request({
    ...requestFor(name, input),
    ...(upload && {data: upload, timeout: UPLOAD_TIMEOUT_MS}),
    headers: {'Idempotency-Key': idempotencyKey, ...(upload && {'Content-Type': 'application/octet-stream'})},
  });
  return response.data;
}
