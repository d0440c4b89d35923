// Runs in the browser's service worker, so that the web app starts without a signal. It keeps the app's own files and
// never an answer of the API. The web build fills in both constants.
declare const APP_FILES: string[];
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
  await (await caches.open(CACHE)).addAll(APP_FILES);
  await worker.skipWaiting();
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter(name => name !== CACHE);
  await Promise.all(older.map(name => caches.delete(name)));
  await worker.clients.claim();
}

const keptOrFetched = async (path: string) => (await caches.match(path, {ignoreVary: true})) ?? fetch(path);

/** The server's page comes first, so that an update shows at once. A dead or hanging server counts as no signal. */
async function page(): Promise<Response> {
  const fresh = await fetch(PAGE, {signal: AbortSignal.timeout(PAGE_TIMEOUT_MS)}).catch(() => undefined);
  return fresh?.ok ? fresh : keptOrFetched(PAGE);
}

worker.addEventListener('install', event => event.waitUntil(keepFiles()));
worker.addEventListener('activate', event => event.waitUntil(dropOlderBuilds()));
worker.addEventListener('fetch', event => {
  const {pathname} = new URL(event.request.url);
  if (event.request.mode === 'navigate') event.respondWith(page());
  else if (APP_FILES.includes(pathname)) event.respondWith(keptOrFetched(pathname));
});

export {};
