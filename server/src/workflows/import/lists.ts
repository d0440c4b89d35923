import type {ListKind} from '@wdm/domain';
import {balanceList} from './balances';
import {barcodeList} from './barcodes';
import {companyList} from './companies';
import type {List} from './list';
import {customerPriceList, supplierPriceList} from './prices';
import {productList} from './products';

export const lists: Record<ListKind, List> = {
  products: productList,
  customers: companyList('customer'),
  suppliers: companyList('supplier'),
  companies: companyList(),
  barcodes: barcodeList,
  prices: customerPriceList,
  'supplier-prices': supplierPriceList,
  balances: balanceList,
};
