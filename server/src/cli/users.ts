import type {Locale, Role, User} from '@wdm/domain';
import type {AnyContext} from '../context';
import {
  companyIdByCode,
  createUser,
  editDetails,
  listOpenDeliveries,
  listUsers,
  resetPassword,
  setActive,
  unlock,
} from '../modules/accounts';
import {Refusal} from '../refusal';
import {changeAccess} from '../workflows/changeAccess';
import {administer, inspect} from './openData';
import {type OutputOptions, printTable, report} from './output';
import {choosePassword, passwordLines, type PasswordOptions} from './passwords';

interface AddOptions extends OutputOptions, PasswordOptions {
  username: string;
  name: string;
  role: Role;
  email?: string;
  party?: string;
  language: Locale;
}

const position = ({role, partyName}: User) => (partyName ? `a ${role} at ${partyName}` : `a ${role}`);

export async function add(options: AddOptions): Promise<void> {
  const {username, name: displayName, role, email, party, language: locale} = options;
  const {generated, passwordHash} = await choosePassword(options);
  const user = await administer(async ctx => {
    const partyId = party === undefined ? null : await companyIdByCode(ctx.db, party);
    return createUser(ctx, {username, displayName, role, email, partyId, locale, passwordHash});
  });
  const summary = `Added ${user.username}, ${position(user)}.`;
  report(options, {...user, password: generated}, summary, ...passwordLines(generated));
}

export async function list(options: OutputOptions & {role?: Role}): Promise<void> {
  printTable(
    options,
    await inspect(({db}) => listUsers(db, options.role)),
    {
      Username: user => user.username,
      Name: user => user.displayName,
      Email: user => user.email,
      Role: user => user.role,
      Company: user => user.partyCode && `${user.partyName} (${user.partyCode})`,
      Status: user => (user.active ? 'active' : 'disabled'),
    },
    'No accounts. Add one with "wdm user add".',
  );
}

/** Makes a change, and names the deliveries that it leaves without a driver. */
async function change(
  options: OutputOptions,
  useCase: (ctx: AnyContext) => Promise<User>,
  summary: (user: User) => string,
): Promise<void> {
  const {user, openDeliveries} = await administer(async ctx => {
    const changed = await useCase(ctx);
    const canDeliver = changed.active && changed.role === 'driver';
    return {user: changed, openDeliveries: canDeliver ? [] : await listOpenDeliveries(ctx.db, changed.id)};
  });
  const lines = openDeliveries.map(order => `  ${order.code}  due ${order.dueDate}  ${order.customer}`);
  if (lines.length > 0) lines.unshift('A manager must give these open deliveries to another driver:');
  report(options, {...user, openDeliveries}, summary(user), ...lines);
}

export const disable = (name: string, options: OutputOptions) =>
  change(
    options,
    ctx => setActive(ctx, name, false),
    user => `${user.username} is disabled and signed out.`,
  );

export const enable = (name: string, options: OutputOptions) =>
  change(
    options,
    ctx => setActive(ctx, name, true),
    user => `${user.username} can sign in.`,
  );

const describePosition = (user: User) => `${user.username} is ${position(user)}.`;

export const setRole = (name: string, role: Role, options: OutputOptions & {party?: string}) =>
  change(options, ctx => changeAccess(ctx, name, {role, partyCode: options.party}), describePosition);

export const link = (name: string, partyCode: string, options: OutputOptions) =>
  change(options, ctx => changeAccess(ctx, name, {partyCode}), describePosition);

export async function edit(name: string, options: OutputOptions & {name?: string; email?: string}): Promise<void> {
  const {name: displayName, email} = options;
  if (displayName === undefined && email === undefined) throw new Refusal('Give --name, --email or both.');
  const user = await administer(ctx => editDetails(ctx, name, {displayName, email}));
  report(options, user, `Saved ${user.username}.`);
}

export async function endWait(name: string, options: OutputOptions): Promise<void> {
  const user = await administer(ctx => unlock(ctx, name));
  report(options, user, `${user.username} can try a password again now.`);
}

export async function reset(name: string, options: OutputOptions & PasswordOptions): Promise<void> {
  const {generated, passwordHash} = await choosePassword(options);
  const user = await administer(ctx => resetPassword(ctx, name, passwordHash));
  const summary = `${user.username} has a new password and is signed out.`;
  report(options, {...user, password: generated}, summary, ...passwordLines(generated));
}
