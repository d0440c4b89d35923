import type {Db} from '../../db';
import {auditBilling} from './billing';
import {auditCosts} from './costs';
import {auditOrders} from './orders';
import {auditOwnership} from './ownership';
import {auditProduction} from './production';
import {auditProof} from './proof';
import {auditStock} from './stock';
import {auditStocktakes} from './stocktakes';

/** Each returns the problems that it finds in the books, in words for the administrator. */
const audits: ((db: Db) => Promise<string[]>)[] = [
  auditOrders,
  auditStock,
  auditCosts,
  auditStocktakes,
  auditBilling,
  auditProduction,
  auditOwnership,
  auditProof,
];

export async function auditBooks(db: Db): Promise<string[]> {
  const problems = [];
  for (const audit of audits) problems.push(await audit(db));
  return problems.flat();
}
