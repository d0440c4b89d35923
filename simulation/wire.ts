import {routes} from '@wdm/domain';
import type {Answer, Failure} from '../app/src/services/queue/createQueue';
import type {QueueRequest} from '../app/src/services/queue/requests';
import {send} from '../server/test/harness';

/** Sends one of the queue's requests over real HTTP. */
export async function sendRequest(url: string, token: string, {route, image, ...parts}: QueueRequest): Promise<Answer> {
  const file = image === undefined ? undefined : Buffer.from(image, 'base64');
  const response = await send(url, token, routes[route], {...parts, image: file});
  const body = await response.json();
  return response.ok ? {response: body} : {failure: {...(body as Failure), status: response.status}};
}

export const memoryStorage = (disk: Map<string, string>) => ({
  getAllKeys: async () => [...disk.keys()],
  getItem: async (key: string) => disk.get(key) ?? null,
  setItem: async (key: string, value: string) => void disk.set(key, value),
  removeItem: async (key: string) => void disk.delete(key),
});
