import {
  routes,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteResponse,
  type Routes,
} from '@wdm/domain';

type Extras = {image?: Uint8Array; upload?: string | Buffer<ArrayBuffer>; idempotencyKey?: string};
type Args<Name extends RouteName> = [input?: Partial<RouteInput<Routes[Name]>> & Extras];
type Answer<Name extends RouteName> = Routes[Name]['response'] extends 'file' ? Buffer : RouteResponse<Routes[Name]>;
export type Parts = Extras & {params?: object; query?: object; body?: unknown};

/** One method for each route. It gives the answer, or rejects with an `ApiError`. */
export type Api = {[Name in RouteName]: (...args: Args<Name>) => Promise<Answer<Name>>};

export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly params: object;
  readonly fields?: Record<string, string>;

  constructor(status: number, body: Pick<ApiError, 'code' | 'message' | 'params' | 'fields'>) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.params = body.params;
    this.fields = body.fields;
  }
}

const definedEntries = (values: unknown) => Object.entries(values ?? {}).filter(([, value]) => value !== undefined);

function multipartBody({body, image}: Parts): FormData {
  const form = new FormData();
  for (const [name, value] of definedEntries(body)) {
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  if (image) form.append('image', new Blob([new Uint8Array(image)], {type: 'image/png'}), 'image.png');
  return form;
}

export function buildRequest(baseUrl: string, token: string | null, route: RouteDefinition, parts: Parts = {}) {
  const params = new Map(definedEntries(parts.params));
  const url = new URL(
    baseUrl + route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(params.get(name)))),
  );
  for (const [name, value] of definedEntries(parts.query)) url.searchParams.set(name, String(value));
  const isJson = !route.multipart && parts.body !== undefined;
  return {
    url,
    method: route.method,
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(isJson && {'content-type': 'application/json'}),
      ...(parts.idempotencyKey && {'idempotency-key': parts.idempotencyKey}),
    },
    body: route.multipart ? multipartBody(parts) : (parts.upload ?? JSON.stringify(parts.body)),
  };
}

/** Sends one request and gives the response, whatever its status. */
export function send(...request: Parameters<typeof buildRequest>): Promise<Response> {
  const {url, ...options} = buildRequest(...request);
  return fetch(url, options);
}

/** The paths in an answer that parsing it dropped. */
const undeclared = (sent: unknown, declared: unknown): string[] =>
  Object.entries(typeof sent === 'object' && sent !== null ? sent : {}).flatMap(([key, value]) =>
    key in (declared as object)
      ? undeclared(value, (declared as Record<string, unknown>)[key]).map(path => `${key}.${path}`)
      : key,
  );

export function createApi(baseUrl: string, token: string | null): Api {
  async function call(route: RouteDefinition, parts?: Parts) {
    const response = await send(baseUrl, token, route, parts);
    if (!response.ok) throw new ApiError(response.status, (await response.json()) as ApiError);
    if (route.response === 'file') return Buffer.from(await response.arrayBuffer());
    const answer = await response.json();
    // The server does not check its answers against their schemas, so every test does.
    const {data, error} = route.response.safeParse(answer);
    if (error) throw new Error(`The answer to ${route.method} ${route.path} breaks its schema: ${error.message}`);
    const [extra] = undeclared(answer, data);
    if (extra) throw new Error(`The answer to ${route.method} ${route.path} has the undeclared field ${extra}`);
    return answer;
  }
  const methods = Object.entries(routes).map(([name, route]) => [name, (parts?: Parts) => call(route, parts)]);
  return Object.fromEntries(methods);
}
