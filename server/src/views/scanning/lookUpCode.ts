import {DomainError, formatQty, looksLikeOrderCode, readCode, scannedQty, type ScanResult} from '@wdm/domain';
import type {Context} from '../../context';
import {findByCode} from '../../modules/catalogue';
import {codesMeantBy, findOrderByQr, visibleTo} from '../../modules/orders';

/** For a slip whose QR cannot be read. A bare number may be a misread barcode, so it needs its letters. */
async function findOrderByCode({db, user}: Context, text: string) {
  const [code] = /^[a-z]/i.test(text) ? codesMeantBy(text) : [];
  if (!code) return undefined;
  return db.selectFrom('orders').select('id').where('code', '=', code).where(visibleTo(user)).executeTakeFirst();
}

export async function lookUpCode(ctx: Context, raw: string): Promise<ScanResult> {
  const code = readCode(raw);
  if (code.kind === 'order') return {kind: 'order', orderId: await findOrderByQr(ctx, code.qrToken)};

  const found = await findByCode(ctx.db, raw);
  if (!found) {
    const order = await findOrderByCode(ctx, code.text);
    if (!order) throw new DomainError(looksLikeOrderCode(code.text) ? 'order_not_found' : 'code_not_recognised');
    return {kind: 'order', orderId: order.id};
  }

  const {productId} = found;
  const {name, unit} = await ctx.db
    .selectFrom('products')
    .select(['name', 'unit'])
    .where('id', '=', productId)
    .executeTakeFirstOrThrow();
  const qty = scannedQty(code, {...found, unit});
  return {kind: 'product', productId, name, qty: qty === null ? null : formatQty(qty)};
}
