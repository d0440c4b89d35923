import {errors} from './languages/en/app/errors';
import {fieldErrors} from './languages/en/app/fieldErrors';

export {fieldErrors};

/** Each refusal's HTTP status. Its text is in each language's `errors`. */
export const errorStatuses = {
  invalid_input: 400,
  not_signed_in: 401,
  wrong_credentials: 401,
  account_disabled: 403,
  forbidden: 403,
  not_found: 404,
  idempotency_mismatch: 409,
  edit_conflict: 409,
  too_large: 413,
  too_fast: 429,
  internal: 500,

  amount_decimals: 400,
  total_too_large: 400,

  // Accounts and settings
  too_many_attempts: 429,
  wrong_password: 400,
  currency_fixed: 409,
  unknown_currency: 400,
  prices_not_converted: 409,

  // Catalogue and stock
  no_such_product: 400,
  no_such_category: 400,
  category_exists: 409,
  category_archived: 409,
  category_loop: 400,
  category_too_deep: 400,
  category_in_use: 409,
  sku_taken: 409,
  unit_in_use: 409,
  whole_units_only: 400,
  share_repeated: 400,
  share_exceeds_line: 400,
  shares_exceed_supply: 409,
  import_under_way: 409,
  import_outdated: 409,
  barcode_taken: 409,
  party_code_taken: 409,
  not_a_customer: 400,
  price_date_taken: 409,

  // Scanning
  code_not_recognised: 404,
  not_sold_by_weight: 400,
  receipt_only: 400,
  nothing_to_count: 400,
  not_in_stocktake: 400,
  stocktake_posted: 409,
  stocktake_changed: 409,

  // Orders and deliveries
  order_not_found: 404,
  order_changed: 409,
  order_stopped: 409,
  over_credit_limit: 409,
  unknown_product: 400,
  product_unavailable: 409,
  no_supplier_price: 409,
  price_changed: 409,
  wrong_party: 400,
  party_archived: 409,
  not_a_driver: 400,
  date_in_past: 400,
  date_too_soon: 400,
  line_too_large: 400,
  not_a_delivery_day: 400,
  lines_mismatch: 400,
  over_delivery: 400,
  bad_signature: 400,
  signature_too_large: 400,
  delivery_conflict: 409,
  attempt_noted: 409,
  never_restored: 409,
  not_on_order: 409,
  return_too_large: 409,
  already_resolved: 409,
  wrong_outcome: 400,
  load_required: 400,

  // Corrections
  nothing_to_correct: 409,
  only_load_correctable: 409,
  less_than_returned: 409,
  already_credited: 409,

  // Rounds and days
  round_exists: 409,
  day_is_over: 409,
  van_changed: 409,
  nothing_to_print: 404,
  too_much_to_print: 400,

  // Billing and documents
  already_reversed: 409,
  paid_in_future: 400,
  not_their_invoice: 400,
  cash_changed: 409,
  too_much_to_export: 400,
  no_labels: 404,
  too_many_labels: 400,

  // Production and reports
  production_not_draft: 409,
  production_not_started: 409,
  production_finished: 409,
  production_product_fixed: 409,
  material_repeated: 400,
  material_is_output: 400,
  range_reversed: 400,
} as const;

export type ErrorCode = keyof typeof errorStatuses;
export type FieldErrorCode = keyof typeof fieldErrors;
export type ErrorParams = Record<string, string | number>;

export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly params: ErrorParams;
  readonly status: number;

  constructor(code: ErrorCode, params: ErrorParams = {}) {
    super(errors[code].replace(/{{(\w+)}}/g, (_, name: string) => String(params[name])));
    this.code = code;
    this.params = params;
    this.status = errorStatuses[code];
  }
}
