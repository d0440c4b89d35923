import {codeKey, currencyDecimals, partyInput, type PartyKind, tryParseDecimal} from '@wdm/domain';
import {z} from 'zod';
import {newId} from '../../db';
import {currencySymbols} from '../../sheets/numberColumn';
import {partyColumns, type PartyRow, toParty} from '../../modules/catalogue';
import {type Importer, type Outcome, outcomeOf} from './importer';
import {lostZerosFinder} from './lostZeros';
import {upsertById} from './upsert';

const columns = {
  required: ['code', 'kind', 'name'],
  optional: ['address', 'phone', 'credit limit', 'payment terms'],
} as const;

type Name = (typeof columns)[keyof typeof columns][number];

const {shape} = partyInput;
const termsText = z.string().transform(Number).pipe(shape.paymentTermsDays.unwrap().unwrap()).transform(String);

export const companyImporter: Importer<Name, {outcome: Outcome; party: PartyRow}> = {
  columns,
  async plan({db, settings: {currency}}, rows, cells) {
    const stored = await db.selectFrom('parties').selectAll().execute();
    const byCode = new Map(stored.map(party => [party.codeKey, party]));
    const lostZeros = lostZerosFinder(stored);
    const decimals = currencyDecimals(currency);
    const read = {
      code: cells.code('code', shape.code),
      kind: cells.text('kind', z.string('required').toLowerCase().pipe(shape.kind)),
      name: cells.text('name', shape.name),
      address: cells.text('address', shape.address.optional()),
      phone: cells.code('phone', shape.phone),
      limit: cells.number('credit limit', shape.creditLimit, currencySymbols(currency)),
      terms: cells.number('payment terms', termsText.optional()),
    };

    const changes = rows.flatMap(row => {
      const [code, kind, name] = [read.code(row), read.kind(row) as PartyKind | undefined, read.name(row)];
      const [address, phone, limit, terms] = [read.address(row), read.phone(row), read.limit(row), read.terms(row)];
      if (!code || !cells.isFirst(row, 'code', codeKey(code)) || !kind || !name) return [];
      const before = byCode.get(codeKey(code));
      const shortened = !before && lostZeros(code, name);
      if (shortened) return cells.refuse(row, 'code', shortened) ?? [];
      if (before && before.kind !== kind) return cells.refuse(row, 'kind', `${before.name} is a ${before.kind}`) ?? [];
      if (limit && tryParseDecimal(limit, decimals) === null) {
        return cells.refuse(row, 'credit limit', `At most ${decimals} decimals in ${currency}`) ?? [];
      }
      const kept = before && toParty(before, currency);
      const input = {
        code,
        kind,
        name,
        address: address ?? kept?.address ?? '',
        phone: phone ?? kept?.phone,
        creditLimit: limit ?? kept?.creditLimit,
        paymentTermsDays: terms ? Number(terms) : kept?.paymentTermsDays,
      };
      const party = {
        id: before?.id ?? newId(),
        archivedAt: before?.archivedAt ?? null,
        ...partyColumns(input, currency),
      };
      return {outcome: outcomeOf(before, party), party};
    });
    return {
      changes,
      save: batch =>
        upsertById(
          db,
          'parties',
          batch.map(change => change.party),
        ),
    };
  },
};
