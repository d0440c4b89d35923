import type {Command} from 'commander';

export function addAccountCommands(program: Command): void {
  program
    .command('user')
    .command('add')
    .requiredOption('--username <username>')
    .requiredOption('--name <name>')
    .requiredOption('--role <role>')
    .option('--email <email>')
    .option('--party <code>')
    .option('--password-stdin')
    .action(async options => (await import('./users')).addUser(options));
}
