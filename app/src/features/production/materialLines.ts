import {formatQty, parseQty, positiveQtyField, scaleMaterial, type ProductionMaterial} from '@wdm/domain';

export type NamedProduct = Pick<ProductionMaterial, 'productId' | 'name' | 'unit' | 'wholeUnits'>;

export const named = ({productId, name, unit, wholeUnits}: NamedProduct): NamedProduct => ({
  productId,
  name,
  unit,
  wholeUnits,
});

export interface MaterialLine extends NamedProduct {
  qty: string;
  /** The proportion that the line follows, until someone types its quantity. */
  base?: {qty: string; output: string};
  /** It came from the product's last run, and nobody has typed or saved it. */
  proposed?: boolean;
}

export const inProportionTo = (output: string, materials: (NamedProduct & {qty: string})[]): MaterialLine[] =>
  materials.map(({qty, ...product}) => ({...named(product), qty, base: {qty, output}}));

/** Leaves the lines as they are while `output` is still being typed. */
export function scaledTo(output: string, lines: MaterialLine[]): MaterialLine[] {
  if (!positiveQtyField.safeParse(output).success) return lines;
  return lines.map(line => {
    if (!line.base) return line;
    const qty = scaleMaterial(parseQty(line.base.qty), parseQty(line.base.output), parseQty(output), line.wholeUnits);
    return {...line, qty: formatQty(qty)};
  });
}
