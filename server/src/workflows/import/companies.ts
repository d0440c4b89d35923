import {codeKey, currencyDecimals, partyInput, roundNameField, tryParseDecimal, type PartyKind} from '@wdm/domain';
import {z} from 'zod';
import type {AnyContext} from '../../context';
import {newId} from '../../db';
import {saveParties} from '../../modules/catalogue';
import {YES_OR_NO, yesOrNo, type Columns, type Values} from '../../sheets/columns';
import {plainMoney, type List, type Planner} from './list';
import {lostZerosFinder} from './lostZeros';
import {partyCodeColumn} from './references';
import {readStops, saveRoundStops, stopPlanner, type RoundStops} from './rounds';

const {shape} = partyInput;

const columnsFor = (kind?: PartyKind) =>
  ({
    code: {...partyCodeColumn, heading: 'companyCode'},
    kind: {heading: 'kind', holds: kind ? [kind] : ['customer', 'supplier'], required: kind === undefined},
    name: {heading: 'companyName', holds: 'text', required: true, schema: shape.name},
    address: {heading: 'address', holds: 'lines', schema: shape.address},
    phone: {heading: 'phone', holds: 'code', schema: shape.phone},
    creditLimit: {heading: 'creditLimit', holds: 'money', schema: shape.creditLimit},
    paymentTerms: {heading: 'paymentTerms', holds: 'number', schema: z.preprocess(Number, shape.paymentTermsDays)},
    round: {heading: 'round', holds: 'text', schema: roundNameField},
    stop: {heading: 'stop', holds: 'number', schema: z.preprocess(Number, z.number().positive('not_positive'))},
    instructions: {heading: 'instructions', holds: 'lines', schema: shape.deliveryInstructions},
    taxId: {heading: 'taxId', holds: 'code', schema: shape.taxId},
    taxExempt: {heading: 'taxExempt', holds: YES_OR_NO},
  }) as const satisfies Columns;

export type CompanyColumns = ReturnType<typeof columnsFor>;
type CompanyValues = Values<CompanyColumns> & {kind: PartyKind};
type Change = {id: string; input: z.infer<typeof partyInput>} | RoundStops;

/** Every company as its row in a sheet. */
async function storedCompanies({db, settings}: AnyContext) {
  const stops = await readStops(db);
  const parties = await db.selectFrom('parties').selectAll().orderBy('codeKey').execute();
  return parties.map(party => {
    const values: CompanyValues = {
      code: party.code,
      kind: party.kind,
      name: party.name,
      address: party.address,
      phone: party.phone,
      creditLimit:
        party.creditLimit === null ? undefined : plainMoney(party.creditLimit, currencyDecimals(settings.currency)),
      paymentTerms: party.paymentTermsDays?.toString(),
      instructions: party.deliveryInstructions,
      taxId: party.taxId,
      taxExempt: yesOrNo(party.taxExempt),
      ...stops.get(party.id),
    };
    return {id: party.id, archived: party.archivedAt !== null, values};
  });
}

const toInput = ({code, kind, name, address = '', phone, creditLimit, taxId, ...values}: CompanyValues) => ({
  code,
  kind,
  name,
  address,
  phone,
  creditLimit,
  paymentTermsDays: values.paymentTerms ? Number(values.paymentTerms) : null,
  deliveryInstructions: values.instructions,
  taxId,
  taxExempt: values.taxExempt === 'yes',
});

async function planner(ctx: AnyContext, onlyKind?: PartyKind): Promise<Planner<CompanyColumns, Change>> {
  const stored = await storedCompanies(ctx);
  const byCode = new Map(stored.map(party => [codeKey(party.values.code), party]));
  const lostZeros = lostZerosFinder(stored.map(party => party.values));
  const stops = await stopPlanner(ctx.db);
  const decimals = currencyDecimals(ctx.settings.currency);
  return {
    plan(row) {
      const {code, name, creditLimit} = row.values;
      const kind = (row.values.kind ?? onlyKind) as PartyKind;
      if (!row.isFirst('code', codeKey(code))) return undefined;
      const {id = newId(), values: before} = byCode.get(codeKey(code)) ?? {};
      const fullCode = !before && lostZeros(code, name);
      if (fullCode) return row.refuse('code', 'zeros_lost', {name, stored: fullCode});
      if (before && before.kind !== kind) return row.refuse('code', `is_${before.kind}`, {name: before.name});
      if (creditLimit && tryParseDecimal(creditLimit, decimals) === null)
        row.refuse('creditLimit', 'currency_decimals');
      for (const column of ['phone', 'taxId'] as const) {
        const full = before?.[column];
        if (full?.startsWith('0') && full.replace(/^0+/, '') === row.values[column])
          row.refuse(column, 'zeros_lost', {name, stored: full});
      }
      const after: CompanyValues = Object.assign({}, before, row.values, {kind});
      after.round = stops.plan(row, {id, kind, round: before?.round, stop: before?.stop});
      return {title: name, before, after, change: {id, input: toInput(after)}};
    },
    conclude: stops.changes,
  };
}

/** Customers, suppliers, or both with a column that tells them apart. */
export const companyList = (kind?: PartyKind): List<CompanyColumns, Change> => ({
  columns: columnsFor(kind),
  batchSize: 500,
  rows: async ctx =>
    (await storedCompanies(ctx)).flatMap(({archived, values}) =>
      !archived && values.kind === (kind ?? values.kind) ? values : [],
    ),
  planner: ctx => planner(ctx, kind),
  async save(ctx, changes) {
    await saveParties(
      ctx,
      changes.filter(change => 'input' in change),
    );
    for (const round of changes.filter(change => 'stops' in change)) await saveRoundStops(ctx, round);
  },
});
