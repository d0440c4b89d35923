import {Command} from 'commander';
import {addImportCommands} from './importCommands';
import {addAccountCommands} from './accountCommands';

// The database, its journal and every backup are readable by their owner only.
process.umask(0o077);

// Each command loads its code when it runs, so that none pays for the others.
const program = new Command('wdm').description('Run and administer Warehouse Delivery Management').showHelpAfterError();

program
  .command('serve')
  .description('serve the API and the web app')
  .option('--demo', 'serve a made-up wholesaler from a data folder of its own, and print a sign-in for each role')
  .action(async options => (await import('./serve')).serve(options));

addAccountCommands(program);
addImportCommands(program);

program
  .command('audit')
  .description('check stock, orders and money; exits 0 only if all is consistent')
  .action(async () => (await import('./audit')).audit());

try {
  await program.parseAsync();
} catch (error) {
  console.error((await import('./failure')).describeFailure(error));
  process.exitCode = 1;
}
