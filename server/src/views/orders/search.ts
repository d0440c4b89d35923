import {ORDER_TYPES, type OrderType, searchText} from '@wdm/domain';
import {type Expression, sql, type SqlBool} from 'kysely';
import type {Context} from '../../context';
import {type Db, isPostgres, matchesWords, numberMarks, oneMoreThan, unindexed} from '../../db';
import {NUMBER_PREFIXES} from '../../modules/billing';
import {codesMeantBy} from '../../modules/orders';
import {eb, isSelected, newestOf, partiesOf, type Selection} from './selection';

/** One way in which a search can find an order. */
interface Lead {
  /** Tests an order that a working list or a day has come upon. */
  fits: Expression<SqlBool>;
  /** Gives ids among which are the page's, without reading through the history. */
  newest: Expression<unknown>;
}

/** Fewer would begin a large part of all codes ever issued. */
const MIN_CODE_DIGITS = 3;
const BILL_NUMBER = /^#?(INV|CN)?[\s-]*(?:([A-Z]{4})[\s-]+)?(\d{1,12})$/;
const USUAL_END = {sales: 'delivered', purchase: 'checked', return: 'checked'} as const;

const union = (parts: Expression<unknown>[]) =>
  sql<string>`(${sql.join(
    parts.map(part => sql`select * from ${part} as part`),
    sql` union all `,
  )})`;

const among = (ids: Expression<unknown>): Lead => ({fits: sql`orders.id in ${ids}`, newest: ids});

/** The start of any order's code, and any part of an open one's. */
function byPartOfCode(db: Db, codes: string[]): Lead[] {
  const digits = codes[0]?.replace(/\D/g, '');
  if (!digits) return [];
  const orders = db.selectFrom('orders').select('id');
  const open = orders
    .where('stage', 'is not', null)
    .where('dueDate', '>', '')
    .where(unindexed(eb.or(codes.map(code => eb('code', 'like', code.replace(digits, '%$&%'))))));
  // A colon sorts just after the digits.
  const begun = codes.map(code => orders.where('code', '>', code).where('code', '<', `${code}:`));
  return [among(union(digits.length < MIN_CODE_DIGITS ? [open] : [open, ...begun]))];
}

function byBillNumber(db: Db, q: string, marks: string[]): Lead[] {
  const [, prefix = NUMBER_PREFIXES.invoice, mark, counter] = BILL_NUMBER.exec(q.toUpperCase()) ?? [];
  if (!counter) return [];
  const numbers = (mark ? [`${mark}-`] : marks).map(
    each => `${prefix}-${each}${String(Number(counter)).padStart(6, '0')}`,
  );
  const table = prefix === NUMBER_PREFIXES.invoice ? 'invoices' : 'credits';
  return [among(db.selectFrom(table).select('orderId').where('number', 'in', numbers))];
}

/** Hops from name to name in an index, so it reads one entry for each name that a company's orders bear. */
async function partiesOnceNamed(db: Db, selection: Selection, q: string): Promise<string[]> {
  const nameAfter = (partyId: string, name: Expression<unknown>) =>
    sql`(select min("finalPartyName") from orders where "partyId" = ${sql.ref(partyId)} and "finalPartyName" > ${name})`;
  const {rows} = await sql<{id: string; name: string}>`
    with recursive named (id, name) as (
      select value, ${nameAfter('party.value', sql`''`)} from ${partiesOf(db, selection)} as party
      union all select id, ${nameAfter('named.id', sql`named.name`)} from named where name is not null)
    select named.id, named.name from named join parties on parties.id = named.id where named.name <> parties.name
  `.execute(db);
  const words = searchText(q).split(' ');
  return rows.filter(({name}) => words.every(word => searchText(name).includes(word))).map(({id}) => id);
}

async function byCompany(db: Db, selection: Selection, q: string): Promise<Lead> {
  const renamed = await partiesOnceNamed(db, selection, q);
  const parties = partiesOf(db, selection).where(party =>
    party.or([matchesWords('search', q), ...(renamed.length > 0 ? [party('id', 'in', renamed)] : [])]),
  );
  return {fits: eb('orders.partyId', 'in', parties), newest: newestOf(db, selection, parties)};
}

async function byProduct(db: Db, selection: Selection, q: string): Promise<Lead[]> {
  const {status, cursor} = selection;
  const calledOff = selection.stopped || status === 'cancelled';
  const count = oneMoreThan(selection.limit.fixed);
  const products = db.selectFrom('products').select('id').where(matchesWords('search', q));
  if (!(await products.limit(1).executeTakeFirst())) return [];
  const fits = sql<SqlBool>`exists (
    select 1 from order_lines
    where "orderId" = orders.id and ${unindexed(sql`"removedAt" is null and "productId" in ${products}`)})`;

  function newest(type: OrderType) {
    // Few orders are in any other status, and a product's lines might hold none of them.
    if (!calledOff && status && status !== USUAL_END[type]) {
      const inStatus = db.selectFrom('orders').select('id').where('type', '=', type).where('status', '=', status);
      return (cursor ? inStatus.where('id', '<', cursor) : inStatus)
        .where(unindexed(eb.and([isSelected(selection), fits])))
        .orderBy('id', 'desc')
        .limit(count);
    }
    const ofProduct = sql`(
      select distinct "orderId" as id from order_lines
      where "productId" = product.id and "orderType" = ${type} and "removedAt" is null
        ${calledOff ? sql`and pending is null and "qtyDelivered" is null` : sql``}
        ${cursor ? sql`and "orderId" < ${cursor}` : sql``}
        and (select ${isSelected(selection)} from orders where orders.id = "orderId")
      order by 1 desc limit ${count})`;
    const pageOfEach = isPostgres(db)
      ? sql`lateral ${ofProduct} as found`
      : sql`orders as found where found.id in ${ofProduct}`;
    return sql`(select distinct found.id from ${products} as product cross join ${pageOfEach} order by 1 desc limit ${count})`;
  }

  return [{fits, newest: union((selection.type ? [selection.type] : ORDER_TYPES).map(newest))}];
}

async function leadsOf({db, user}: Context, selection: Selection, q: string): Promise<Lead[]> {
  const marks = await numberMarks(db);
  const codes = codesMeantBy(q, marks);
  const exact = db.selectFrom('orders').select('id').where('code', 'in', codes);
  if (codes.length > 0 && (await exact.executeTakeFirst())) return [among(exact)];
  return [
    ...byPartOfCode(db, codes),
    ...byBillNumber(db, q, marks),
    await byCompany(db, selection, q),
    ...(user.role === 'manager' ? await byProduct(db, selection, q) : []),
  ];
}

/** A whole code finds that order alone. Anything else finds orders by part of a code, a bill, a company or a product. */
export async function searchOrders(ctx: Context, selection: Selection, q: string) {
  const leads = await leadsOf(ctx, selection, q);
  return {fits: unindexed(eb.or(leads.map(lead => lead.fits))), newest: union(leads.map(lead => lead.newest))};
}
