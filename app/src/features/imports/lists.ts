import type {ListKind} from '@wdm/domain';
import type {IconName} from '../../components/ui';

/** In the order in which a business moves in: the later lists refer to the first. */
export const LIST_GROUPS = {
  first: ['products', 'customers', 'suppliers'],
  later: ['barcodes', 'prices', 'supplier-prices', 'balances'],
} as const satisfies Record<string, ListKind[]>;

export type OfferedList = (typeof LIST_GROUPS)[keyof typeof LIST_GROUPS][number];

export const LIST_ICONS: Record<OfferedList, IconName> = {
  products: 'inventory-2',
  customers: 'storefront',
  suppliers: 'factory',
  barcodes: 'qr-code-scanner',
  prices: 'sell',
  'supplier-prices': 'request-quote',
  balances: 'account-balance-wallet',
};
