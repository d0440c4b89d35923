import {parseQty, codeKey, type GoodsCode, type OrderLine, type ProductCode} from '@wdm/domain';

const ONE = parseQty('1');

/** Finds an order's products by code on the phone, in the order that the server uses: barcodes, then SKUs. */
export function indexCodes(lines: readonly OrderLine[], codes: readonly ProductCode[]) {
  const products = new Map(lines.map(line => [line.productId, line]));
  const byBarcode = new Map(codes.map(code => [code.key, code]));
  const bySku = new Map(lines.map(line => [codeKey(line.sku), line]));
  return (code: GoodsCode): {line: OrderLine; packQty: bigint} | undefined => {
    const barcode = code.keys.map(key => byBarcode.get(key)).find(Boolean);
    const line = barcode ? products.get(barcode.productId) : bySku.get(codeKey(code.text));
    return line && {line, packQty: barcode ? parseQty(barcode.packQty) : ONE};
  };
}
