/** Preset reasons, by the code under which they are stored. A released code is never renamed. */
export const reasons = {
  out_of_stock: 'Out of stock',
  damaged: 'Damaged',
  refused: 'Refused',
  not_wanted: 'Not wanted',
  expired: 'Expired',
  wrong_item: 'Wrong item',
  closed: 'Closed',
  nobody_there: 'Nobody there',
  wrong_address: 'Wrong address',
  out_of_time: 'Out of time',
  mistyped: 'Mistyped',
  miscounted: 'Miscounted',
  agreed_price: 'Agreed price',
  lost: 'Lost',
  shelf_count: 'Shelf count',
  opening_stock: 'Opening stock',
};
