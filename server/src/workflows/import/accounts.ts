import {codeKey, languages, LOCALES, ROLES, type Locale, type Role} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {accountDetails, hasCompany} from '../../modules/accounts';
import type {Columns} from '../../sheets/columns';
import {wordKey} from '../../sheets/header';
import type {Row} from '../../sheets/Row';
import type {Planner} from './list';

const columns = {
  username: {heading: 'username', holds: 'code'},
  name: {heading: 'personName', holds: 'text', required: true, schema: accountDetails.shape.displayName},
  role: {heading: 'role', holds: ROLES},
  company: {heading: 'company', holds: 'code'},
  email: {heading: 'email', holds: 'text'},
  language: {heading: 'language', holds: 'text'},
} as const satisfies Columns;

export interface NewAccount {
  username: string;
  displayName: string;
  role: Role;
  email?: string;
  partyId: string | null;
  partyName: string | null;
  locale?: Locale;
}

function localeOf(row: Row<typeof columns>): Locale | undefined {
  const {language} = row.values;
  if (!language) return undefined;
  const inEnglish = new Intl.DisplayNames('en', {type: 'language'});
  const namesOf = (locale: Locale) => [locale, languages[locale].name, inEnglish.of(locale) ?? locale].map(wordKey);
  const found = LOCALES.find(locale => namesOf(locale).includes(wordKey(language)));
  return found ?? row.refuse('language', 'no_choice', {choices: LOCALES.join(', ')});
}

async function planner({db}: AnyContext): Promise<Planner<typeof columns, NewAccount>> {
  const parties = await db
    .selectFrom('parties')
    .select(['id', 'codeKey', 'kind', 'name'])
    .where('archivedAt', 'is', null)
    .execute();
  const byCode = new Map(parties.map(party => [party.codeKey, party]));
  const users = await db.selectFrom('users').select(['username', 'email', 'role', 'partyId']).execute();
  const byName = new Map(users.flatMap(user => [user.username, user.email].map(name => [name, user] as const)));
  const {shape} = accountDetails;

  function plan(row: Row<typeof columns>) {
    const {name: displayName, company} = row.values;
    const party = company ? byCode.get(codeKey(company)) : undefined;
    if (company && !party) return row.refuse('company', 'no_company');
    const role = (row.values.role as Role | undefined) ?? party?.kind;
    if (!role) return row.refuse('role', 'required');
    if (hasCompany(role) && !party) return row.refuse('company', 'required');
    if (party && party.kind !== role) return row.refuse('company', `is_${party.kind}`, {name: party.name});

    const username = shape.username.safeParse(row.values.username ?? company).data;
    if (!username) return row.refuse('username', 'no_username');
    const {data: email, error} = shape.email.safeParse(row.values.email);
    if (error) return row.refuse('email', 'no_email');
    if (!row.isFirst('username', username) || (email && !row.isFirst('email', email))) return undefined;

    const change = {
      username,
      displayName,
      role,
      email,
      partyId: party?.id ?? null,
      partyName: party?.name ?? null,
      locale: localeOf(row),
    };
    const [existing, emailHolder] = [byName.get(username), email && byName.get(email)];
    if (existing && (existing.role !== role || existing.partyId !== change.partyId))
      return row.refuse('username', 'account_differs');
    if (emailHolder && emailHolder !== existing)
      return row.refuse('email', 'email_taken', {username: emailHolder.username});
    return {title: displayName, before: existing && {username}, after: {username}, change};
  }
  return {plan};
}

/** Accounts are issued only on the console, and one that exists is never changed by a sheet. */
export const accountList = {columns, batchSize: Infinity, planner};
