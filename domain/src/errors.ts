/** Each refusal's HTTP status and English text. The app translates by code, with the same `{{params}}`. */
export const errors = {
  invalid_input: [400, 'Invalid input: {{detail}}'],
  not_signed_in: [401, 'Sign in to continue'],
  wrong_credentials: [401, 'wrong credentials'],
  account_disabled: [403, 'account disabled'],
  forbidden: [403, 'Your role may not do this'],
  not_found: [404, 'Not found'],
  idempotency_mismatch: [409, 'This idempotency key was already used with other content'],
  too_large: [413, 'Too large: the limit is {{limit}}'],
  too_fast: [429, 'Too many requests. Wait a moment and try again'],
  internal: [500, 'The server could not finish this. Try again'],

  amount_decimals: [400, 'An amount in {{currency}} has at most {{decimals}} decimals'],
  total_too_large: [400, 'A total must be below 1,000,000,000,000'],

  // Accounts and settings
  too_many_attempts: [429, 'Too many wrong passwords. Try again in {{minutes}} min'],
  wrong_password: [400, 'Your current password is not right'],
  currency_fixed: [409, 'The currency cannot change once an order or a payment exists'],

  // Catalogue and stock
  no_such_product: [400, 'That product does not exist'],
  no_such_category: [400, 'Choose a category that is not archived'],
  category_exists: [409, 'There is already a category named {{name}} here'],
  category_archived: [409, 'An archived category here is named {{name}}. Restore that one'],
  category_loop: [400, 'A category cannot be inside itself'],
  category_in_use: [409, 'Move or archive its products and subcategories first'],
  sku_taken: [409, 'This SKU already belongs to {{product}}'],
  barcode_taken: [409, 'This code already belongs to {{product}}'],
  party_code_taken: [409, 'This code already belongs to {{party}}'],
  not_a_customer: [400, 'Choose a customer'],
  price_date_taken: [409, 'This product already has a price from that date. Edit that one'],

  // Scanning
  code_not_recognised: [404, 'Code not recognised'],

  // Orders and deliveries
  order_not_found: [404, 'Order not found'],
  order_changed: [409, 'This order has already changed. Look at it again'],
  order_stopped: [409, 'This order was stopped'],
  over_credit_limit: [409, 'This order is over the credit limit and needs approval'],
  unknown_product: [400, 'A product on this order does not exist'],
  product_unavailable: [409, '{{product}} is no longer available'],
  no_supplier_price: [409, '{{product}} has no price from this supplier. Enter one'],
  price_changed: [409, 'The price of {{product}} is now {{price}}'],
  wrong_party: [400, 'Choose a customer for a sales order, or a supplier for a purchase'],
  party_archived: [409, 'This company is archived'],
  not_a_driver: [400, 'Choose an active driver'],
  date_in_past: [400, 'The due date cannot be in the past'],
  date_too_soon: [400, 'The earliest delivery is on {{earliest}}'],
  line_too_large: [400, 'The quantity of {{product}} must be below 1,000,000,000'],
  not_a_delivery_day: [400, 'There are no deliveries on that day'],
  lines_mismatch: [400, 'Give every line of the order exactly once'],
  over_delivery: [400, 'Delivered exceeds ordered'],
  bad_signature: [400, 'The signature must be a PNG image with something drawn on it'],
  delivery_conflict: [409, 'The order changed before this arrived. The manager has your signed delivery to review'],
  return_too_large: [409, 'Only {{qty}} of {{product}} can be returned'],
  already_resolved: [409, 'This was already resolved'],
  wrong_outcome: [400, 'Close a remainder; restock, write off or reject a return'],

  // Billing and documents
  already_reversed: [409, 'This payment was already reversed'],
  no_labels: [404, 'There are no products to label'],
  too_many_labels: [400, 'At most {{limit}} labels at a time. Choose one category'],

  // Production and reports
  production_not_draft: [409, 'This production order has already started'],
  production_not_started: [409, 'Start this production order before finishing it'],
  production_finished: [409, 'This production order is finished and cannot be changed'],
  production_product_fixed: [409, 'The product cannot change once production has started'],
  material_repeated: [400, '{{product}} is listed twice among the materials'],
  material_is_output: [400, 'A product cannot be a material of itself'],
  range_reversed: [400, 'The end date is before the start date'],
} as const satisfies Record<string, readonly [number, string]>;

/** What can be wrong with one field. A schema's issue carries one of these codes as its message. */
export const fieldErrors = {
  required: 'Required',
  invalid: 'Not valid',
  too_long: 'Too long',
  bad_characters: 'Contains characters that cannot be stored',
  not_a_number: 'Enter a number',
  negative: 'Must be 0 or more',
  not_positive: 'Must be greater than 0',
  qty_decimals: 'At most 3 decimals',
  price_decimals: 'At most 4 decimals',
  currency_decimals: 'More decimals than this currency has',
  qty_too_large: 'Must be below 1,000,000,000',
  amount_too_large: 'Must be below 1,000,000,000,000',
  not_a_date: 'Enter a date between 2000 and 2199 as YYYY-MM-DD',
  not_zero: 'Must not be 0',
  terms_days: 'Enter a whole number of days from 0 to 365',
  customer_or_supplier: 'Must be customer or supplier',
  no_lines: 'Add at least one line',
  too_many_copies: 'At most 2,400',
  too_many_lines: 'At most 2,000 lines',
  note_too_long: 'At most 2,000 characters',
  password_too_short: 'At least 10 characters',
  not_a_currency: 'Enter a three-letter currency code, such as USD',
  not_a_time_zone: 'Enter a time zone, such as Asia/Ho_Chi_Minh',
  not_a_time: 'Enter a time as HH:mm',
  no_delivery_days: 'Choose at least one day',
} as const;

export type ErrorCode = keyof typeof errors;
export type FieldErrorCode = keyof typeof fieldErrors;
export type ErrorParams = Record<string, string | number>;

export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly params: ErrorParams;
  readonly status: number;

  constructor(code: ErrorCode, params: ErrorParams = {}) {
    const [status, text] = errors[code];
    super(text.replace(/{{(\w+)}}/g, (_, name: string) => String(params[name])));
    this.code = code;
    this.params = params;
    this.status = status;
  }
}
