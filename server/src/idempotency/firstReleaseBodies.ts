// A stored format, which never changes: each write's fields in the order, and with the defaults, of the first release.

type Reader = (sent: unknown) => unknown;

const plain: Reader = sent => (typeof sent === 'string' ? sent.trim() : sent instanceof Object ? {} : sent);
const number: Reader = sent => (sent === undefined || sent instanceof Object ? undefined : Number(sent));
const coordinate: Reader = sent => (sent === null ? null : number(sent));
const orElse =
  (fallback: unknown): Reader =>
  sent =>
    plain(sent) ?? fallback;

/** Each part is the names of plain fields, or fields with their own readers. */
function record(...parts: (string | Record<string, Reader>)[]): Reader {
  const fields = parts.flatMap(part =>
    typeof part === 'string' ? part.split(' ').map(name => [name, plain] as const) : Object.entries(part),
  );
  return sent => sent && Object.fromEntries(fields.map(([name, read]) => [name, read(Object(sent)[name])]));
}

function list(...parts: Parameters<typeof record>): Reader {
  const read = record(...parts);
  return sent => (Array.isArray(sent) ? sent.map(read) : undefined);
}

const revision = {revision: number};
const place = {lat: coordinate, lng: coordinate};
const orderLines = {lines: list('productId qty unitPrice expectedPrice')};
const signing = ['signerName signedAt', {lines: list('lineId qtyDelivered reason')}, revision, place];
const materials = {materials: list('productId qty')};
const plan = record('productId plannedQty dueDate managerName notes', materials);
const supplierPrice = record('productId unitPrice effectiveFrom');

const BODIES: Record<string, Reader> = {
  'PUT /me': record('locale'),
  'PUT /settings': record(
    'name address currency timeZone',
    {deliveryDays: days => (Array.isArray(days) ? days.map(plain) : undefined)},
    'cutOffTime paymentTermsDays paymentDetails',
  ),
  'POST /orders': record(orderLines, 'note dueDate draft type partyId'),
  'PUT /orders/:id': record(orderLines, 'note dueDate draft', revision),
  'POST /orders/:id/place': record(revision, 'expectDraftPrices'),
  'PUT /orders/:id/lines': record(orderLines, revision),
  'POST /orders/:id/acknowledge': record('approveOverLimit', revision),
  'POST /orders/:id/cancel': record(revision),
  'POST /orders/:id/stop': record('reason', {cause: orElse('other')}, revision),
  'POST /orders/:id/check': record('approveOverLimit', revision, {
    lines: list('lineId qtyCounted'),
    expectRest: orElse(true),
  }),
  'POST /orders/:id/assign': record('driverId', revision),
  'POST /assignments': record('driverId', {orders: list('id', revision)}),
  'POST /orders/:id/reschedule': record('dueDate fromDate'),
  'POST /orders/:id/accept': record('at', place),
  'POST /orders/:id/start': record('at', place),
  'POST /orders/:id/attempts': record('at reason'),
  'POST /orders/:id/signature': record(...signing),
  'POST /orders/:id/submissions': record(...signing, 'driverId'),
  'POST /orders/:id/returns': record(
    {lines: list('lineId qty reason')},
    'at',
    {signature: record('signerName image')},
    'entryId',
  ),
  'POST /submissions/:id/review': record('outcome'),
  'POST /payments': record('partyId amount note'),
  'PUT /parties/:id/opening-balance': record('amount dueDate'),
  'POST /outstanding/:id/resolve': record('outcome reason'),
  'POST /van-items/:id/settle': record('outcome'),
  'POST /categories': record('name parentId'),
  'PUT /categories/:id': record('name parentId archived'),
  'POST /products': record('sku name categoryId unit salePrice barcode lowStockLevel listed'),
  'PUT /products/:id': record('sku name categoryId unit salePrice lowStockLevel listed archived'),
  'POST /products/:id/barcodes': record('code', {packQty: orElse('1')}),
  'POST /parties': record('code kind name address phone creditLimit paymentTermsDays'),
  'PUT /parties/:id': record('code name address phone creditLimit paymentTermsDays archived'),
  'PUT /parties/:id/prices/:productId': record('price'),
  'POST /price-list': supplierPrice,
  'PUT /price-list/:id': supplierPrice,
  'POST /stock/adjustments': record('productId qty reason'),
  'POST /stock/counts': record('productId qtyCounted reason'),
  'POST /scan': record('code'),
  'POST /production-orders': plan,
  'PUT /production-orders/:id': plan,
  'POST /production-orders/:id/complete': record('producedQty', materials),
};

export const asFirstReleaseRead = (route: string, body: unknown): unknown => BODIES[route]?.(body);
