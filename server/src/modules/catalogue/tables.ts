import type {PartyKind} from '@wdm/domain';

export interface CategoryRow {
  id: string;
  name: string;
  parentId: string | null;
  archivedAt: string | null;
}

export interface ProductRow {
  id: string;
  sku: string;
  /** The SKU in lower case, which is unique. */
  skuKey: string;
  name: string;
  unit: string;
  categoryId: string;
  salePrice: bigint;
  lowStockLevel: bigint;
  /** 1 if customers can see and order it. */
  listed: bigint;
  shelf: string;
  /** Sorts as people count shelves, with none last. */
  shelfKey: string;
  /** 1 if fractions of it are refused. */
  wholeUnits: bigint;
  /** A percent, as is `taxRate`. Above 0 for weighed goods. */
  tolerance: bigint;
  /** Null follows the business's rate. */
  taxRate: bigint | null;
  /** What one unit cost before any receipt here. */
  openingCost: bigint | null;
  archivedAt: string | null;
  /** Name and SKU as searches compare them. Lists are in this order too. */
  search: string;
}

export interface BarcodeRow {
  id: string;
  productId: string;
  /** As it was typed or scanned. */
  code: string;
  /** The same for every spelling of one GTIN, and unique. */
  key: string;
  packQty: bigint;
}

export interface PartyRow {
  id: string;
  code: string;
  /** The code in lower case, which is unique. */
  codeKey: string;
  kind: PartyKind;
  name: string;
  address: string;
  phone: string;
  creditLimit: bigint | null;
  paymentTermsDays: bigint | null;
  deliveryInstructions: string;
  taxId: string;
  /** 1 if it pays no tax. */
  taxExempt: bigint;
  archivedAt: string | null;
  search: string;
}

export interface CustomerPriceRow {
  partyId: string;
  productId: string;
  price: bigint;
}

export interface PriceListRow {
  id: string;
  supplierId: string;
  productId: string;
  unitPrice: bigint;
  effectiveFrom: string;
}

declare module '../../db/tables' {
  interface Tables {
    categories: CategoryRow;
    products: ProductRow;
    product_barcodes: BarcodeRow;
    parties: PartyRow;
    customer_prices: CustomerPriceRow;
    price_list_items: PriceListRow;
  }
}
