import {partyInput, type PartyKind} from '@wdm/domain';
import {createParty, toParty} from '../modules/catalogue';
import {administer, inspect} from './openData';
import {type OutputOptions, printTable, report} from './output';

export async function add(options: OutputOptions): Promise<void> {
  const input = partyInput.parse(options);
  const party = await administer(ctx => createParty(ctx, input));
  report(options, party, `Added the ${party.kind} ${party.name} with the code ${party.code}.`);
}

export const list = (options: OutputOptions & {kind?: PartyKind}) =>
  inspect(async ({db, settings}) => {
    const all = db.selectFrom('parties').selectAll().orderBy('codeKey');
    const rows = await (options.kind ? all.where('kind', '=', options.kind) : all).execute();
    printTable(
      options,
      rows.map(row => toParty(row, settings.currency)),
      {
        Code: party => party.code,
        Name: party => party.name,
        Kind: party => party.kind,
        Phone: party => party.phone,
        Status: party => (party.archivedAt ? 'archived' : 'active'),
      },
      'No companies. Add one with "wdm party add".',
    );
  });
