import {
  codeKey,
  DomainError,
  formatAmount,
  parseAmount,
  type Party,
  type partyInput,
  type PartyKind,
} from '@wdm/domain';
import type {z} from 'zod';
import type {AnyContext} from '../../context';
import {type Db, mapPage, matchesWords, newId, pageInOrder, type PageRequest, searchColumn} from '../../db';
import {archivedAtAfter, lockCatalogue} from './changes';
import type {PartyRow} from './tables';

type PartyInput = z.infer<typeof partyInput>;

export const toParty = (row: PartyRow, currency: string): Party => ({
  id: row.id,
  code: row.code,
  kind: row.kind,
  name: row.name,
  address: row.address,
  phone: row.phone,
  creditLimit: row.creditLimit === null ? null : formatAmount(row.creditLimit, currency),
  paymentTermsDays: row.paymentTermsDays === null ? null : Number(row.paymentTermsDays),
  deliveryInstructions: row.deliveryInstructions,
  taxId: row.taxId,
  taxExempt: row.taxExempt === 1n,
  archivedAt: row.archivedAt,
});

export function partyColumns(input: PartyInput, currency: string) {
  const {code, kind, name, address, phone = '', creditLimit = null, paymentTermsDays = null} = input;
  return {
    code,
    codeKey: codeKey(code),
    kind,
    name,
    address,
    phone,
    creditLimit: creditLimit === null ? null : parseAmount(creditLimit, currency),
    paymentTermsDays: paymentTermsDays === null ? null : BigInt(paymentTermsDays),
    deliveryInstructions: input.deliveryInstructions ?? '',
    taxId: input.taxId ?? '',
    taxExempt: BigInt(input.taxExempt ?? false),
    search: searchColumn(name, code, phone.replace(/\D/g, ''), phone),
  };
}

export const findPartyByCode = (db: Db, code: string) =>
  db.selectFrom('parties').selectAll().where('codeKey', '=', codeKey(code)).executeTakeFirst();

export async function getParty({db, settings}: AnyContext, id: string): Promise<Party> {
  const row = await db.selectFrom('parties').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw new DomainError('not_found');
  return toParty(row, settings.currency);
}

export async function listParties(
  {db, settings}: AnyContext,
  filter: PageRequest & {kind?: PartyKind; q?: string; archived?: string},
) {
  let query = db
    .selectFrom('parties')
    .selectAll()
    .where('archivedAt', filter.archived === 'true' ? 'is not' : 'is', null)
    .where(matchesWords('search', filter.q));
  if (filter.kind) query = query.where('kind', '=', filter.kind);
  return mapPage(await pageInOrder(query, filter, ['search', 'id']), row => toParty(row, settings.currency));
}

async function assertCodeIsFree(db: Db, {id, code}: PartyRow): Promise<void> {
  const owner = await findPartyByCode(db, code);
  if (owner && owner.id !== id) throw new DomainError('party_code_taken', {party: owner.name});
}

export async function createParty({db, settings}: AnyContext, input: PartyInput): Promise<Party> {
  await lockCatalogue(db);
  const row = {id: newId(), ...partyColumns(input, settings.currency), archivedAt: null};
  await assertCodeIsFree(db, row);
  await db.insertInto('parties').values(row).execute();
  return toParty(row, settings.currency);
}

export async function updateParty(ctx: AnyContext, id: string, changes: Partial<PartyInput> & {archived?: boolean}) {
  await lockCatalogue(ctx.db);
  const current = await getParty(ctx, id);
  const columns = {
    ...partyColumns({...current, ...changes}, ctx.settings.currency),
    archivedAt: archivedAtAfter(current, changes.archived, ctx.now),
  };
  await assertCodeIsFree(ctx.db, {id, ...columns});
  await ctx.db.updateTable('parties').set(columns).where('id', '=', id).execute();
  return toParty({id, ...columns}, ctx.settings.currency);
}

/** Credit limits are stored in minor units, so a change of currency has to write them again. */
export async function restateCreditLimits(db: Db, from: string, to: string): Promise<void> {
  const limited = await db.selectFrom('parties').select(['id', 'creditLimit']).where('creditLimit', '>', 0n).execute();
  for (const {id, creditLimit} of limited) {
    const restated = parseAmount(formatAmount(creditLimit ?? 0n, from), to);
    await db.updateTable('parties').set({creditLimit: restated}).where('id', '=', id).execute();
  }
}
