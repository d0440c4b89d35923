// Runs in the browser's service worker, so that the web app starts without a signal. It keeps the app's own files and
// never an answer of the API. The web build fills in both constants.
import {buildOfPage} from './buildOfPage';

/** Each file's digest, by its address. */
declare const APP_FILES: Record<string, string>;
declare const BUILD_ID: string;

interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

const worker = self as unknown as {
  addEventListener(type: 'install' | 'activate' | 'fetch', listener: (event: WorkerEvent) => void): void;
  skipWaiting(): Promise<void>;
  clients: {claim(): Promise<void>};
};

const CACHE = `app-${BUILD_ID}`;
const PAGE = '/app/index.html';
const PAGE_TIMEOUT_MS = 3000;

async function keepFiles() {
  // With its digest, a file cannot be swapped for whatever else answers 200. One wrong file and none is kept.
  const requests = Object.entries(APP_FILES).map(([path, integrity]) => new Request(path, {integrity}));
  await (await caches.open(CACHE)).addAll(requests);
  await worker.skipWaiting();
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter(name => name !== CACHE);
  await Promise.all(older.map(name => caches.delete(name)));
  await worker.clients.claim();
}

const keptOrFetched = async (path: string) => (await caches.match(path, {ignoreVary: true})) ?? fetch(path);

async function freshPage(): Promise<Response> {
  const response = await fetch(PAGE, {signal: AbortSignal.timeout(PAGE_TIMEOUT_MS)});
  if (!buildOfPage(await response.clone().text())) throw new Error('The page is not ours');
  return response;
}

/** The server's page comes first, so that an update shows at once. Any other answer, or none, counts as no signal. */
const page = () => freshPage().catch(() => keptOrFetched(PAGE));

worker.addEventListener('install', event => event.waitUntil(keepFiles()));
worker.addEventListener('activate', event => event.waitUntil(dropOlderBuilds()));
worker.addEventListener('fetch', event => {
  const {pathname} = new URL(event.request.url);
  if (event.request.mode === 'navigate') event.respondWith(page());
  else if (pathname in APP_FILES) event.respondWith(keptOrFetched(pathname));
});
