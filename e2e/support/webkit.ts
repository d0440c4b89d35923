// Debian's WebKit speaks WebDriver and not Playwright's protocol, so these are the few commands that a story needs.
import {expect} from '@playwright/test';
import {spawn, spawnSync} from 'node:child_process';
import {freePort} from '../../server/test/harness/postgresCluster';

export const hasWebKit = spawnSync('which', ['WebKitWebDriver', 'xvfb-run']).status === 0;

const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';
const PATIENCE = {timeout: 20_000, intervals: [100, 250]};

// Runs in the page. The last match is the one in front, since earlier screens stay mounted behind it.
function control(selector: string, name: string) {
  return [...document.querySelectorAll<HTMLElement>(selector)].findLast(
    element =>
      element.getClientRects().length > 0 &&
      !element.closest('[aria-hidden=true], [aria-disabled=true]') &&
      (element.ariaLabel ?? element.innerText).replace(/^[^\w]+/, '').startsWith(name),
  );
}

export async function openWebKit() {
  const port = await freePort();
  // Without a graphics card, compositing is most of the work.
  const env = {...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1'};
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], {env, detached: true, stdio: 'ignore'});
  const stop = () => void process.kill(-driver.pid!);
  let base = `http://127.0.0.1:${port}/session`;

  async function send(path: string, body?: object) {
    const response = await fetch(base + path, body && {method: 'POST', body: JSON.stringify(body)});
    const {value} = await response.json();
    if (!response.ok) throw new Error(`${value.error} ${value.message}`);
    return value;
  }
  const evaluate = (script: (...args: never[]) => unknown, ...args: unknown[]) =>
    send('/execute/sync', {script: `return (${script})(...arguments)`, args});

  const withControl = (selector: string, name: string, act: (id: string) => Promise<unknown>) =>
    expect(async () => {
      const found = await evaluate(control, selector, name);
      expect(found, `${name}, in:\n${found || (await text())}`).toBeTruthy();
      await act(found[ELEMENT]);
    }).toPass(PATIENCE);
  const text = (): Promise<string> => evaluate(() => document.body.innerText);

  try {
    await expect(async () => (base += `/${(await send('', {capabilities: {}})).sessionId}`)).toPass(PATIENCE);
    await send('/window/rect', {width: 450, height: 950});
  } catch (error) {
    stop();
    throw error;
  }

  return {
    stop,
    evaluate,
    goto: (url: string) => send('/url', {url}),
    screenshot: async () => Buffer.from(await send('/screenshot'), 'base64'),
    expectText: (expected: string) => expect.poll(text, PATIENCE).toContain(expected),
    press: (name: string) => withControl('[role=button], [role=tab]', name, id => send(`/element/${id}/click`, {})),
    fill: (name: string, typed: string) =>
      withControl('input', name, async id => {
        await evaluate((input: HTMLInputElement) => (input.focus(), input.select()), {[ELEMENT]: id});
        await send(`/element/${id}/value`, {text: typed});
      }),
    /** One stroke, through points given in pixels from the middle of the pad. */
    draw: (name: string, points: number[][]) =>
      withControl('[role=img]', name, id => {
        const [first, ...rest] = points.map(([x, y]) => ({
          type: 'pointerMove',
          origin: {[ELEMENT]: id},
          x,
          y,
          duration: 30,
        }));
        const actions = [first, {type: 'pointerDown', button: 0}, ...rest, {type: 'pointerUp', button: 0}];
        return send('/actions', {actions: [{type: 'pointer', id: 'pen', actions}]});
      }),
  };
}
