import {Command, Option} from 'commander';
import {version} from '../../../package.json';
import {loadSettingsFile} from '../settingsFile';
import {addImportCommands} from './importCommands';
import {addAccountCommands} from './accountCommands';

// The database, its journal and every backup are readable by their owner only.
process.umask(0o077);

// Each command loads its code when it runs, so that none pays for the others.
const program = new Command('wdm')
  .description('Run and administer Warehouse Delivery Management')
  .version(version)
  .showHelpAfterError()
  .hook('preAction', () => loadSettingsFile());

program
  .command('serve')
  .description('serve the API and the web app')
  .option('--first-manager', 'if there is no account yet, create a manager and print its password')
  .option('--demo', 'serve a made-up wholesaler from a data folder of its own, and print a sign-in for each role')
  .addOption(new Option('--full-day', 'serve the demo with 120 orders on four vans').implies({demo: true}))
  .option('--phone', 'serve HTTPS on the local network with a certificate of its own, and print a QR code')
  .action(async options => (await import('./serve')).serve(options));

addAccountCommands(program);
addImportCommands(program);

program
  .command('audit')
  .description('check the database, stock, orders, money and proof; exits 0 only if all is consistent')
  .action(async () => (await import('./audit')).audit());

const upkeep = () => import('./upkeep');

program
  .command('backup <file>')
  .description('write all data to one new file; the server may be running')
  .action(async file => (await upkeep()).backupTo(file));

program
  .command('restore <file>')
  .description('fill an empty store, embedded or PostgreSQL, from a backup')
  .option('--continue-numbers', 'keep the series of numbers; only if nothing was done after the backup, as in a move')
  .action(async (file, options) => (await import('./restore')).restoreFrom(file, options));

program
  .command('maintain')
  .description('back up, prune, and once a day check the books; the server runs it by itself')
  .action(async () => (await upkeep()).maintain());

program
  .command('openapi')
  .description('print the API reference as OpenAPI 3.1')
  .action(async () => console.log(JSON.stringify((await import('../http/openApi')).openApi(version), null, 2)));

try {
  await program.parseAsync();
} catch (error) {
  console.error((await import('./failure')).describeFailure(error));
  process.exitCode = 1;
}
