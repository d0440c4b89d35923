import {once} from 'node:events';
import fs from 'node:fs';
import https from 'node:https';
import os from 'node:os';
import path from 'node:path';
import {stripVTControlCharacters} from 'node:util';
import {renderUnicodeCompact} from 'uqr';
import {expect, onTestFinished, test} from 'vitest';
import {addressOnLocalNetwork, phoneTrialConfig} from '../src/cli/phoneTrial';
import {WDM} from './harness/console';
import {serverProcess} from './harness/serverProcess';

function dataFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'wdm-phone-'));
  onTestFinished(() => fs.rmSync(folder, {recursive: true}));
  return folder;
}

test('--phone serves HTTPS that a phone trusts once it has the offered authority, whose key is not kept', async () => {
  const WDM_DATA_DIR = dataFolder();
  const server = await serverProcess({WDM_DATA_DIR, WDM_HOST: '127.0.0.1'}, [WDM, 'serve', '--phone']);
  onTestFinished(() => server.stop());
  const folder = path.join(WDM_DATA_DIR, 'phone-trial');
  const ca = fs.readFileSync(path.join(folder, 'authority.crt'), 'utf8');
  const [offered] = /https:\S+\.crt/.exec(server.output());

  const [response] = await once(https.get(offered, {ca}), 'response');
  expect((await response.toArray()).join('')).toBe(ca);
  await expect(fetch(offered)).rejects.toThrow('fetch failed');
  expect(fs.readdirSync(folder).sort()).toEqual(['authority.crt', 'cert.pem', 'key.pem']);
  expect(stripVTControlCharacters(server.output())).toContain(
    renderUnicodeCompact(offered.replace('authority.crt', 'app/'), {border: 2}),
  );
});

test('the certificate is kept until the address changes', async () => {
  const WDM_DATA_DIR = dataFolder();
  const authorityAt = async (WDM_HOST: string) => (await phoneTrialConfig({WDM_DATA_DIR, WDM_HOST})).authority;
  const first = await authorityAt('127.0.0.1');
  expect(await authorityAt('127.0.0.1')).toEqual(first);
  expect(await authorityAt('127.0.0.2')).not.toEqual(first);
  await expect(authorityAt('0.0.0.0')).rejects.toThrow('Set WDM_HOST');
});

test("the router's network is chosen before a container's, and a public address never", () => {
  const chosen = (...addresses: string[]) => addressOnLocalNetwork({all: addresses.map(address => ({address}))});
  expect(chosen('127.0.0.1', '172.17.0.1', 'fe80::1', '192.168.1.20')).toBe('192.168.1.20');
  expect(chosen('127.0.0.1', '203.0.113.9')).toBeUndefined();
});
