// React Native's own XMLHttpRequest and FormData, over a stand-in for the native module beneath them.
import {setImmediate} from 'node:timers/promises';
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {sendOverHttp} from '../sendOverHttp';
import {hasSignal} from './signal';

/** An object on iOS, and pairs on Android. */
type NativeHeaders = Record<string, string> | [string, string][];
type Part = {headers: NativeHeaders; string?: string; uri?: string};
type Body = {string?: string; formData?: Part[]};
type NativeRequest = {method: string; url: string; headers: NativeHeaders; data: Body; responseType: string};

const BOUNDARY = 'stand-in-boundary';

const byName = (headers: NativeHeaders) => (Array.isArray(headers) ? Object.fromEntries(headers) : headers);

function encodePart(part: Part): Buffer[] {
  const headers = byName(part.headers);
  const file = part.uri?.match(/^data:.*;base64,(.*)$/)?.[1];
  if (part.string === undefined && !file) throw new Error('Unrecognized FormData part.');
  if (file && !headers['content-type']) throw new Error('Binary FormData part needs a content-type header.');
  const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  const content = file ? Buffer.from(file, 'base64') : Buffer.from(part.string ?? '');
  return [Buffer.from(`--${BOUNDARY}\r\n${head.join('')}\r\n`), content, Buffer.from('\r\n')];
}

/** Refuses what Android's module refuses, which is the stricter of the two. */
function encode({string, formData}: Body, headers: Record<string, string>) {
  const type = headers['content-type'];
  if (string && !type) throw new Error('Payload is set but no content-type header specified');
  if (!formData) return {headers, body: string};
  if (type && !type.startsWith('multipart/')) throw new Error(`multipart != ${type}`);
  return {
    headers: {...headers, 'content-type': `multipart/form-data; boundary=${BOUNDARY}`},
    body: Buffer.concat([...formData.flatMap(encodePart), Buffer.from(`--${BOUNDARY}--\r\n`)]),
  };
}

async function send(id: number, {method, url, headers, data, responseType}: NativeRequest) {
  const emit = (event: string, ...details: unknown[]) => DeviceEventEmitter.emit(event, [id, ...details]);
  // The caller learns the request's id only after this call.
  await Promise.resolve();
  try {
    if (!hasSignal()) throw new Error('The Internet connection appears to be offline.');
    const response = await sendOverHttp({method, url, ...encode(data, byName(headers))});
    emit('didReceiveNetworkResponse', response.status, response.headers, url);
    emit('didReceiveNetworkData', response.body.toString(responseType === 'base64' ? 'base64' : 'utf8'));
    emit('didCompleteNetworkResponse', null);
  } catch (error) {
    emit('didCompleteNetworkResponse', (error as Error).message);
  }
}

const underWay = new Set<Promise<unknown>>();
let lastId = 0;

function start(id: number, request: NativeRequest) {
  const sent: Promise<unknown> = send(id, request).then(() => underWay.delete(sent));
  underWay.add(sent);
}

/** Waits for the requests under way, and for those that their answers cause. */
export async function finishRequests() {
  do {
    await Promise.all(underWay);
    await setImmediate();
  } while (underWay.size > 0);
}

function sendOnIos(request: NativeRequest, onCreated: (id: number) => void) {
  onCreated(++lastId);
  start(lastId, request);
}

function sendOnAndroid(method: string, url: string, id: number, headers: NativeHeaders, data: Body, type: string) {
  start(id, {method, url, headers, data, responseType: type});
}

NativeModules.Networking.sendRequest = Platform.OS === 'ios' ? sendOnIos : sendOnAndroid;
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
