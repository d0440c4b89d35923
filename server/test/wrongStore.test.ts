import fs from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {appliedMigrations} from '../src/db/migrate';
import {withStore} from '../src/db/store';
import {loadSettingsFile} from '../src/settingsFile';
import {onPostgres} from './harness';
import {emptyDesk, serve} from './harness/desk';
import {storedBusiness} from './harness/traffic';

const refusal = text => ({status: 1, stdout: '', stderr: expect.stringContaining(text)});

test('no command but serve and restore creates a store, and a refusal names where it looked', async () => {
  const {wdm, dir, location} = await emptyDesk();
  for (const command of ['user list', 'user add --username van --name Van --role driver', 'audit', 'backup copy']) {
    const run = await wdm(command.split(' '));
    expect(run, command).toEqual(refusal(location.file ?? location.url.split('@')[1]));
    expect(run.stderr).not.toContain('@');
  }
  expect(fs.readdirSync(dir)).toEqual([]);
  expect(await withStore(location, {}, ({db}) => appliedMigrations(db))).toEqual([]);
});

test.skipIf(onPostgres)(
  'an emptied or lost database is refused with the name of its newest backup, which restores it',
  async () => {
    const {wdm, location} = await storedBusiness(await emptyDesk());
    await wdm(['maintain']);
    const {backup} = JSON.parse((await wdm(['maintain'])).stdout);
    fs.rmSync(location.file);
    expect(await wdm(['serve'])).toEqual(refusal(`wdm restore ${backup}`));
    fs.writeFileSync(location.file, '');
    expect(await wdm(['serve'])).toEqual(refusal(`wdm restore ${backup}`));
    expect(await wdm(['serve'], {env: {WDM_BACKUP_DIR: 'none'}})).toEqual(refusal('is empty'));
    expect((await wdm(['restore', backup])).stdout).toContain('driver2');
  },
);

test.skipIf(onPostgres)('a second server on one folder is refused, until the first is gone', async () => {
  const desk = await emptyDesk();
  const first = await serve(desk);
  await expect(serve(desk)).rejects.toThrow(`A server is already running on ${desk.dir}`);
  await first.stop('SIGKILL');
  expect(await (await serve(desk)).as(null).health()).toMatchObject({ok: true});
});

test.runIf(onPostgres)('after a move to PostgreSQL the console acts on the live store, or not at all', async () => {
  const desk = await emptyDesk();
  const {wdm, dir} = await storedBusiness({
    ...desk,
    location: {kind: 'sqlite', file: path.join(desk.dir, 'wdm.sqlite')},
  });
  const [file, settings] = ['backup', 'wdm.env'].map(name => path.join(dir, name));
  const embedded = {WDM_DATABASE_URL: ''};
  expect(await wdm(['serve'])).toEqual(refusal(`but there is in ${dir}`));
  await wdm(['backup', file], {env: embedded});
  await wdm(['restore', file, '--continue-numbers']);

  const disable = env => wdm(['user', 'disable', 'driver2'], {env});
  expect(await disable(embedded)).toEqual(refusal('Set WDM_DATABASE_URL'));
  fs.writeFileSync(settings, `WDM_DATA_DIR=${dir}\nWDM_DATABASE_URL=${desk.location.url}\n`);
  expect(await disable({...embedded, WDM_SETTINGS_FILE: settings})).toMatchObject({status: 0});
  expect((await wdm(['user', 'list'])).stdout).toMatch(/driver2 .* disabled/);
});

test.skipIf(onPostgres)("the service's settings reach every command that names no other data folder", async () => {
  const file = path.join((await emptyDesk()).dir, 'wdm.env');
  fs.writeFileSync(file, '# Moved in May\nWDM_DATABASE_URL="postgres://live/wdm"\nWDM_PORT=81\n');
  function loaded(env) {
    loadSettingsFile(env, file);
    return env;
  }
  const service = {WDM_DATA_DIR: '/var/lib/wdm', WDM_DATABASE_URL: 'postgres://live/wdm', WDM_PORT: '81'};
  expect(loaded({})).toEqual(service);
  expect(loaded({WDM_DATA_DIR: '/var/lib/wdm', WDM_PORT: '82'})).toEqual({...service, WDM_PORT: '82'});
  expect(loaded({WDM_DATA_DIR: 'restored'})).toEqual({WDM_DATA_DIR: 'restored'});
  expect(() => loaded({WDM_SETTINGS_FILE: `${file}.missing`})).toThrow('wdm.env.missing cannot be read');
});
