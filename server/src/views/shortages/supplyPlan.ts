import {
  formatAmount,
  formatQty,
  groupBy,
  max,
  parsePrice,
  parseQty,
  priceGoods,
  type SupplyPlan,
  toWholeUnitsUp,
} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {allStockProposals} from '../stock/proposals';
import {unplacedPurchases} from './arrivals';

/** Every proposal that no draft holds yet, sorted into what is made here and what each supplier is asked for. */
export async function getSupplyPlan(ctx: AnyContext): Promise<SupplyPlan> {
  const {currency} = ctx.settings;
  const proposals = (await allStockProposals(ctx)).flatMap(proposal => {
    const qty = toWholeUnitsUp(max(0n, parseQty(proposal.qty) - parseQty(proposal.drafted)));
    return qty > 0n ? {...proposal, qty: formatQty(qty)} : [];
  });
  const offers = proposals.flatMap(line => (line.supplier && !line.madeHere ? {line, ...line.supplier} : []));
  const toBuy = [...groupBy(offers, offer => offer.id)].map(([supplierId, own]) => {
    const goods = own.map(({line, unitPrice}) => ({qty: parseQty(line.qty), unitPrice: parsePrice(unitPrice)}));
    const total = formatAmount(priceGoods(goods, currency).net, currency);
    return {supplierId, supplierName: own[0].name, total, lines: own.map(offer => offer.line)};
  });
  const drafts = await unplacedPurchases(ctx.db)
    .innerJoin('parties', 'parties.id', 'orders.partyId')
    .select(['orders.id', 'orders.code', 'parties.name as partyName', 'lineCount', 'total'])
    .orderBy('orders.id', 'desc')
    .execute();
  return {
    toMake: proposals.filter(proposal => proposal.madeHere),
    toBuy: toBuy.sort((a, b) => a.supplierName.localeCompare(b.supplierName)),
    unpriced: proposals.filter(proposal => !proposal.madeHere && !proposal.supplier),
    drafts: drafts.map(draft => ({
      ...draft,
      lineCount: Number(draft.lineCount),
      total: formatAmount(draft.total, currency),
    })),
  };
}
