import {once} from 'node:events';
import {request, type IncomingMessage} from 'node:http';
import {buffer} from 'node:stream/consumers';

export interface HttpRequest {
  method: string;
  url: string;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

/** Node's own client, since `fetch` and `XMLHttpRequest` are the phone's in these tests. */
export async function sendOverHttp({method, url, headers, body}: HttpRequest) {
  const sent = request(url, {method, headers, agent: false}).end(body);
  const [response] = (await once(sent, 'response')) as [IncomingMessage];
  return {status: response.statusCode, headers: response.headers, body: await buffer(response)};
}
