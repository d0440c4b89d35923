// Packs the project, installs it outside the checkout, and runs the main job on it.
// With --git it installs from the repository's URL instead, which builds everything again.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {serverProcess} from '../server/test/harness/serverProcess';
import {signaturePng, signedBody} from '../server/test/harness/shop';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'wdm-package-'));
// Where SQLite has to be compiled, optimising it would take most of this check's time.
const QUICK_COMPILE = {...process.env, CFLAGS: '-O0', CXXFLAGS: '-O0'};
const npm = (...args: string[]): string =>
  execFileSync('npm', args, {cwd: folder, env: QUICK_COMPILE, encoding: 'utf8'});

/** With the commands of docs/operating.md, into a folder of its own. */
function install(): string {
  const source = process.argv.includes('--git')
    ? ['--allow-git=all', `git+${pathToFileURL('.')}`]
    : [path.resolve('.')];
  const filename = npm('pack', '--silent', ...source)
    .trim()
    .split('\n')
    .at(-1);
  npm('install', '--global', '--prefix', folder, '--prefer-offline', `./${filename}`);
  return path.join(folder, 'bin/wdm');
}

const program = install();
const env = {...process.env, WDM_DATA_DIR: path.join(folder, 'data')};
const wdm = (...args: string[]): string => execFileSync(program, args, {env, encoding: 'utf8'});
const server = await serverProcess(env, [program, 'serve', '--first-manager']);

async function signIn(identifier: string, password: string) {
  const {accessToken, user} = await server.as(null).login({body: {identifier, password}});
  return {...server.as(accessToken), user};
}

const addUser = (role: string, ...args: string[]) =>
  signIn(
    role,
    JSON.parse(wdm('user', 'add', '--username', role, '--name', role, '--role', role, '--json', ...args)).password,
  );

try {
  const manager = await signIn('manager', /Password: +(\S+)/.exec(server.output())?.[1] ?? '');
  wdm('party', 'add', '--code', 'CAFE', '--kind', 'customer', '--name', 'Corner café');
  fs.writeFileSync(
    path.join(folder, 'products.csv'),
    'sku,name,category,unit,price,stock\nRICE,Rice,Dry goods,bag,12.50,40\n',
  );
  wdm('import', 'products', path.join(folder, 'products.csv'));
  const [driver, customer] = [await addUser('driver'), await addUser('customer', '--party', 'CAFE')];

  const lines = (await customer.listCatalogue()).items.map(product => ({productId: product.id, qty: '10'}));
  const order = await customer.createOrder({body: {lines}});
  const params = {id: order.id};
  await manager.checkOrder({params, body: {lines: order.lines.map(line => ({lineId: line.id, qtyCounted: '8'}))}});
  await manager.assignOrder({params, body: {driverId: driver.user.id}});
  await driver.signDelivery({
    params,
    body: {...signedBody(order, ['8']), signedAt: new Date().toISOString()},
    image: signaturePng(),
  });

  assert.equal((await customer.getDebt()).total, '100.00');
  assert.equal((await manager.countOutstanding()).remainders, 1);
  for (const {id} of (await customer.listDocuments()).items) {
    assert.equal((await customer.getDocumentPdf({params: {id}})).subarray(0, 5).toString(), '%PDF-');
  }
  assert.equal((await manager.getPickingSlip({params})).subarray(0, 5).toString(), '%PDF-');
  const day = order.dueDate;
  assert.equal((await manager.reportSummary({query: {from: '2020-01-01', to: day}})).outboundValue, '100.00');
  assert.match(await (await fetch(`${server.url}/app/`)).text(), /<script/);
  wdm('backup', path.join(folder, 'backup.sqlite'));
  console.log(`The installed package ran the main job on Node ${process.version}. ${wdm('audit')}`);
} finally {
  await server.stop();
  fs.rmSync(folder, {recursive: true, force: true});
}
