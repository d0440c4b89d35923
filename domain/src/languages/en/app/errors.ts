/** By error code. The API answers with these texts; the app words the code for its reader. */
export const errors = {
  offline: 'There is no connection to the server. Check the signal and try again',
  not_saved: 'That never reached the server, so nothing was saved. Send it again',
  saved_before: 'That was saved. Do not send it again',
  still_in_doubt: 'It is not known yet whether the last one was saved. Wait for the connection to come back',
  unexpected: 'Something went wrong. Try again',

  invalid_input: 'Invalid input: {{detail}}',
  not_signed_in: 'Sign in to continue',
  wrong_credentials: 'wrong credentials',
  account_disabled: 'account disabled',
  forbidden: 'Your role may not do this',
  not_found: 'Not found',
  idempotency_mismatch: 'This idempotency key was already used with other content',
  edit_conflict: 'Somebody else has changed this since you opened it',
  too_large: 'Too large: the limit is {{limit}}',
  too_fast: 'Too many requests. Wait a moment and try again',
  internal: 'The server could not finish this. Try again',

  amount_decimals: 'An amount in {{currency}} has at most {{decimals}} decimals',
  total_too_large: 'A total must be below 1,000,000,000,000',

  // Accounts and settings
  too_many_attempts: 'Too many wrong passwords. Try again in {{minutes}} min',
  wrong_password: 'Your current password is not right',
  currency_fixed: 'The currency cannot change once an order is placed or money is booked',
  unknown_currency: 'No currency has the code {{currency}}. Enter one such as USD or VND',
  prices_not_converted: 'Prices are not converted: {{product}} would cost {{price}} {{currency}}',

  // Catalogue and stock
  no_such_product: 'That product does not exist',
  no_such_category: 'Choose a category that is not archived',
  category_exists: 'There is already a category named {{name}} here',
  category_archived: 'An archived category here is named {{name}}. Restore that one',
  category_loop: 'A category cannot be inside itself',
  category_in_use: 'Move or archive its products and subcategories first',
  unit_in_use: '{{product}} already has stock, orders or prices by the {{unit}}. Add a new product for another unit',
  whole_units_only: '{{product}} comes only in whole units',
  import_under_way: 'An import is being saved. Try again in a moment',
  import_outdated: 'The catalogue changed while the file was being checked, so nothing was imported. Try again',
  sku_taken: 'This SKU already belongs to {{product}}',
  barcode_taken: 'This code already belongs to {{product}}',
  party_code_taken: 'This code already belongs to {{party}}',
  not_a_customer: 'Choose a customer',
  price_date_taken: 'This product already has a price from that date. Edit that one',

  // Scanning
  code_not_recognised: 'Code not recognised',

  // Orders and deliveries
  order_not_found: 'Order not found',
  order_changed: 'This order has already changed. Look at it again',
  order_stopped: 'This order was stopped',
  over_credit_limit: 'This order is over the credit limit and needs approval',
  unknown_product: 'A product on this order does not exist',
  product_unavailable: '{{product}} is no longer available',
  no_supplier_price: '{{product}} has no price from this supplier. Enter one',
  price_changed: 'The price of {{product}} is now {{price}}',
  wrong_party: 'Choose a customer for a sales order, or a supplier for a purchase',
  party_archived: 'This company is archived',
  not_a_driver: 'Choose an active driver',
  date_in_past: 'The due date cannot be in the past',
  date_too_soon: 'The earliest delivery is on {{earliest}}',
  line_too_large: 'The quantity of {{product}} must be below 1,000,000,000',
  not_a_delivery_day: 'There are no deliveries on that day',
  lines_mismatch: 'Give every line of the order exactly once',
  over_delivery: 'Delivered exceeds ordered',
  bad_signature: 'The signature must be a PNG image with something drawn on it',
  delivery_conflict: 'The order changed before this arrived. The manager has your signed delivery to review',
  return_too_large: 'Only {{qty}} of {{product}} can be returned',
  already_resolved: 'This was already resolved',
  wrong_outcome: 'Close a remainder; restock, write off or reject a return',

  // Billing and documents
  already_reversed: 'This payment was already reversed',
  no_labels: 'There are no products to label',
  too_many_labels: 'At most {{limit}} labels at a time. Choose one category',

  // Production and reports
  production_not_draft: 'This production order has already started',
  production_not_started: 'Start this production order before finishing it',
  production_finished: 'This production order is finished and cannot be changed',
  production_product_fixed: 'The product cannot change once production has started',
  material_repeated: '{{product}} is listed twice among the materials',
  material_is_output: 'A product cannot be a material of itself',
  range_reversed: 'The end date is before the start date',
};
