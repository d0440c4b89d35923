import {isCountedWhole, type ProductDetail} from '@wdm/domain';

const unlessZero = (value = '0') => (value === '0' ? '' : value);

export const toValues = (product: ProductDetail | undefined, barcode: string) => ({
  name: product?.name ?? '',
  sku: product?.sku ?? '',
  categoryId: product?.categoryId ?? '',
  categoryName: product?.categoryName ?? '',
  unit: product?.unit ?? '',
  salePrice: product?.salePrice ?? '',
  lowStockLevel: unlessZero(product?.lowStockLevel),
  listed: product?.listed ?? true,
  shelf: product?.shelf ?? '',
  /** Null follows the unit, until somebody chooses. */
  wholeUnits: product?.wholeUnits ?? null,
  tolerance: unlessZero(product?.tolerance),
  taxRate: product?.taxRate ?? '',
  openingCost: product?.openingCost ?? '',
  barcode,
});

export type ProductValues = ReturnType<typeof toValues>;

export const comesWhole = ({wholeUnits, unit}: ProductValues): boolean => wholeUnits ?? isCountedWhole(unit);

export const toInput = (values: ProductValues) => ({
  ...values,
  lowStockLevel: values.lowStockLevel || '0',
  wholeUnits: comesWhole(values),
  tolerance: values.tolerance || '0',
  taxRate: values.taxRate || null,
  openingCost: values.openingCost || null,
});
