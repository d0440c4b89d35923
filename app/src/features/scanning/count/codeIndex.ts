import {codeKey, ONE_UNIT, parseQty, type CodeMatch, type GoodsCode, type ProductCode} from '@wdm/domain';
import type {Tally, TallyLine} from './Tally';

/** Finds a product by its code on the phone, in the order that the server uses: barcodes, then SKUs. */
export function indexCodes(tally: Tally, codes: readonly ProductCode[]) {
  const byBarcode = new Map(codes.map(code => [code.key, code]));
  const bySku = new Map(tally.lines.map(line => [codeKey(line.sku), line]));
  return (code: GoodsCode): (CodeMatch & {line: TallyLine}) | undefined => {
    const barcode = code.keys.map(key => byBarcode.get(key)).find(Boolean);
    const line = barcode ? tally.linesOf(barcode.productId)[0] : bySku.get(codeKey(code.text));
    return line && {line, key: barcode?.key, packQty: barcode ? parseQty(barcode.packQty) : ONE_UNIT};
  };
}
