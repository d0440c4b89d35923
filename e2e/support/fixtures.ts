import {test as base, expect, type BrowserContext, type BrowserContextOptions, type Page} from '@playwright/test';
import {startTestServer, type TestServer, type TestUser} from '../../server/test/harness';

interface Fixtures {
  /** The real server, new and empty for each test. */
  server: TestServer;
  /** Opens the app on a phone of its own, already signed in. `path` is relative to `/app/`. */
  openAs: (user: TestUser, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Fails the test on a console error or a request to another host. `page` and `openAs` are watched already. */
  watch: (context: BrowserContext) => void;
}

// The browser itself logs each refused or unanswered request, and tests cause those on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to .* failed/;

export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },

  baseURL: ({server}, provide) => provide(`${server.url}/app/`),

  watch: async ({server}, provide) => {
    const problems: string[] = [];
    const checkHost = (url: string) => {
      if (/^(http|ws)/.test(url) && new URL(url).host !== new URL(server.url).host) problems.push(`Request to ${url}`);
    };
    await provide(context => {
      context.on('console', message => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) problems.push(message.text());
      });
      context.on('weberror', failure => problems.push(`${failure.error()} ${failure.error().stack}`));
      context.on('request', request => checkHost(request.url()));
      context.on('response', response => {
        const missingFile = response.status() === 404 && response.url().startsWith(`${server.url}/app/`);
        if (missingFile) problems.push(`Missing ${response.url()}`);
      });
      context.on('page', page => page.on('websocket', socket => checkHost(socket.url())));
    });
    expect(problems, 'console errors and requests to other hosts').toEqual([]);
  },

  context: async ({context, watch}, provide) => {
    watch(context);
    await provide(context);
    await context.close();
  },

  openAs: async ({browser, server, watch}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async ({token, user}, path = '', options = {}) => {
      const localStorage = [
        {name: 'accessToken', value: token},
        {name: 'session.user', value: JSON.stringify(user)},
      ];
      const context = await browser.newContext({
        storageState: {cookies: [], origins: [{origin: server.url, localStorage}]},
        ...options,
      });
      contexts.push(context);
      watch(context);
      const page = await context.newPage();
      await page.goto(`${server.url}/app/${path}`);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
