import type {PartyKind, Role} from '@wdm/domain';
import type {Db} from '../../db';
import {Refusal} from '../../refusal';
import {findPartyByCode} from '../catalogue';

export const hasCompany = (role: Role): role is PartyKind => role === 'customer' || role === 'supplier';

export async function companyIdByCode(db: Db, code: string): Promise<string> {
  const party = await findPartyByCode(db, code.trim());
  if (!party) throw new Refusal(`No company has the code ${code}. "wdm party list" shows them.`);
  return party.id;
}

/** A customer or supplier belongs to a company of that kind, and staff belong to none. */
export async function assertCompanyFits(db: Db, role: Role, partyId: string | null): Promise<void> {
  if (partyId === null) {
    if (hasCompany(role)) throw new Refusal(`A ${role} needs a company. Give its code with --party.`);
    return;
  }
  if (!hasCompany(role)) throw new Refusal(`A ${role} works for the warehouse and takes no company.`);
  const party = await db
    .selectFrom('parties')
    .select(['code', 'kind', 'archivedAt'])
    .where('id', '=', partyId)
    .executeTakeFirstOrThrow();
  if (party.kind !== role)
    throw new Refusal(`${party.code} is a ${party.kind}, and a ${role} needs a ${role} company.`);
  if (party.archivedAt) throw new Refusal(`${party.code} is archived. A manager can restore it in the app.`);
}
