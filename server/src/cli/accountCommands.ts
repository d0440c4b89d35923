import {LOCALES, PARTY_KINDS, ROLES} from '@wdm/domain';
import {Argument, InvalidArgumentError, Option, type Command} from 'commander';
import {withSheetOptions} from './importCommands';

const users = () => import('./users');
const signIns = () => import('./signIns');
const parties = () => import('./parties');

const ACCOUNT = 'username or email';
const PARTY = 'code of the company, for a customer or supplier';
const PASSWORD_STDIN = 'read the password from standard input instead of generating one';

const subcommand = (parent: Command, name: string, description: string) =>
  parent.command(name).description(description).option('--json', 'print JSON, for scripts');

function count(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Give a whole number above 0.');
  return Number(text);
}

function addUserCommands(user: Command): void {
  const onAccount = (name: string, description: string) =>
    subcommand(user, name, description).argument('<account>', ACCOUNT);

  subcommand(user, 'add', 'create an account')
    .requiredOption('--username <username>', 'what they sign in with')
    .requiredOption('--name <name>', 'the name that others see')
    .addOption(new Option('--role <role>', 'what they may do').choices(ROLES).makeOptionMandatory())
    .option('--email <email>', 'also works for signing in')
    .option('--party <code>', PARTY)
    .addOption(new Option('--language <code>', 'their first language in the app').choices(LOCALES).default('en'))
    .option('--password-stdin', PASSWORD_STDIN)
    .addHelpText('after', '\nExample:\n  wdm user add --username lan --name "Lan Pham" --role customer --party CAFE')
    .action(async options => (await users()).add(options));

  withSheetOptions(user.command('import <file>'))
    .description('create accounts from a sheet with the columns name, username, role, company, email, language')
    .requiredOption('--address <url>', 'where phones reach this server, for the QR code on each card')
    .option('--cards <file>', 'a new PDF for the sign-in cards, the only copy of the passwords', 'sign-in-cards.pdf')
    .addOption(new Option('--language <code>', 'for rows that name none').choices(LOCALES).default('en'))
    .action(async (file, options) => (await import('./importUsers')).importUsers(file, options));

  subcommand(user, 'list', 'list accounts')
    .addOption(new Option('--role <role>', 'only this role').choices(ROLES))
    .action(async options => (await users()).list(options));

  onAccount('edit', 'change a name or an email')
    .option('--name <name>', 'the name that others see')
    .option('--email <email>', 'also works for signing in; "" removes it')
    .action(async (account, options) => (await users()).edit(account, options));

  onAccount('disable', 'sign an account out and refuse its sign-ins').action(async (account, options) =>
    (await users()).disable(account, options),
  );

  onAccount('enable', 'let a disabled account sign in again').action(async (account, options) =>
    (await users()).enable(account, options),
  );

  onAccount('set-role', 'change a role, and sign the account out')
    .addArgument(new Argument('<role>', 'the new role').choices(ROLES))
    .option('--party <code>', PARTY)
    .action(async (account, role, options) => (await users()).setRole(account, role, options));

  onAccount('link', 'move a customer or supplier to another company, and sign them out')
    .argument('<code>', 'code of the company')
    .action(async (account, code, options) => (await users()).link(account, code, options));

  onAccount('reset-password', 'set a new password, and sign the account out')
    .option('--password-stdin', PASSWORD_STDIN)
    .action(async (account, options) => (await users()).reset(account, options));

  onAccount('unlock', 'end the wait that follows wrong passwords').action(async (account, options) =>
    (await users()).endWait(account, options),
  );

  subcommand(user, 'sign-ins', 'list the devices that are signed in')
    .argument('[account]', ACCOUNT)
    .action(async (account, options) => (await signIns()).list(account, options));

  onAccount('sign-out', "end an account's sign-ins")
    .option('--id <id>', 'only this one, from "wdm user sign-ins"')
    .action(async (account, options) => (await signIns()).end(account, options));

  subcommand(user, 'log', 'show sign-ins and account changes, newest first')
    .argument('[account]', ACCOUNT)
    .option('--limit <count>', 'how many to show', count, 50)
    .action(async (account, options) => (await signIns()).log(account, options));
}

function addPartyCommands(party: Command): void {
  const kind = () => new Option('--kind <kind>', 'what the company is to the warehouse').choices(PARTY_KINDS);

  subcommand(party, 'add', 'add a company')
    .requiredOption('--code <code>', 'a short code of your choice, such as CAFE')
    .addOption(kind().makeOptionMandatory())
    .requiredOption('--name <name>', 'its name on orders and invoices')
    .option('--address <address>', 'where deliveries go', '')
    .option('--phone <phone>', 'the number that a driver calls')
    .option('--credit-limit <amount>', 'orders past this debt wait for approval')
    .action(async options => (await parties()).add(options));

  subcommand(party, 'list', 'list companies')
    .addOption(kind())
    .action(async options => (await parties()).list(options));
}

export function addAccountCommands(program: Command): void {
  addUserCommands(program.command('user').description('manage accounts and their sign-ins'));
  addPartyCommands(program.command('party').alias('company').description('add and list customers and suppliers'));
}
