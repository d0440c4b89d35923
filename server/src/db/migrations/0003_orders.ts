import {sql} from 'kysely';
import {columnTypes, primaryKey, references, required, requiredReference, type MigrationDb} from '../columns';
import {createSerial} from '../serials';

async function createOrderTables(db: MigrationDb): Promise<void> {
  const {text, integer, real} = columnTypes(db);
  await db.schema
    .createTable('orders')
    .addColumn('id', text, primaryKey)
    .addColumn('code', text, column => column.notNull().unique())
    .addColumn('type', text, required)
    .addColumn('status', text, required)
    .addColumn('stage', text)
    .addColumn('revision', integer, required)
    .addColumn('partyId', text, requiredReference('parties'))
    .addColumn('createdBy', text, required)
    .addColumn('draftSide', text)
    .addColumn('parentOrderId', text)
    .addColumn('rootOrderId', text, required)
    .addColumn('driverId', text)
    .addColumn('plannedDriverId', text)
    .addColumn('note', text, required)
    .addColumn('qrToken', text, column => column.notNull().unique())
    .addColumn('entryId', text)
    .addColumn('dueDate', text, required)
    .addColumn('promisedDate', text)
    .addColumn('total', integer, required)
    .addColumn('lineCount', integer, required)
    .addColumn('previewLines', text, required)
    .addColumn('discrepancyTotal', integer)
    .addColumn('deliveredTotal', integer)
    .addColumn('shortLines', integer, required)
    .addColumn('failedAttempts', integer, required)
    .addColumn('signatureId', text)
    .addColumn('createdAt', text, required)
    .addColumn('placedAt', text)
    .addColumn('creditHeldAt', text)
    .addColumn('checkedAt', text)
    .addColumn('acceptedAt', text)
    .addColumn('deliveredAt', text)
    .addColumn('deliveredDay', text)
    .addColumn('stoppedAt', text)
    .addColumn('stopCause', text)
    .execute();
  await db.schema
    .createTable('order_lines')
    .addColumn('id', text, primaryKey)
    .addColumn('orderId', text, requiredReference('orders'))
    .addColumn('rootLineId', text, required)
    .addColumn('position', integer, required)
    .addColumn('productId', text, requiredReference('products'))
    .addColumn('sku', text, required)
    .addColumn('name', text, required)
    .addColumn('unit', text, required)
    .addColumn('qtyOrdered', integer, required)
    .addColumn('qtyCounted', integer)
    .addColumn('qtyDelivered', integer)
    .addColumn('qtyBefore', integer, required)
    .addColumn('unitPrice', integer, required)
    .addColumn('amount', integer, required)
    .addColumn('deliveredAmount', integer)
    .addColumn('pending', text)
    .addColumn('reason', text)
    .addColumn('priceOverriddenAt', text)
    .addColumn('removedAt', text)
    .execute();
  await db.schema
    .createTable('order_events')
    .addColumn('id', text, primaryKey)
    .addColumn('orderId', text, requiredReference('orders'))
    .addColumn('kind', text, required)
    .addColumn('status', text, required)
    .addColumn('userId', text, required)
    .addColumn('driverId', text)
    .addColumn('at', text, required)
    .addColumn('lat', real)
    .addColumn('lng', real)
    .addColumn('dueDate', text)
    .addColumn('reason', text)
    .execute();
}

async function createDeliveryTables(db: MigrationDb): Promise<void> {
  const {text, integer, bytes} = columnTypes(db);
  await db.schema
    .createTable('signatures')
    .addColumn('id', text, primaryKey)
    .addColumn('orderId', text, requiredReference('orders'))
    .addColumn('signerName', text, required)
    .addColumn('signedAt', text, required)
    .addColumn('receivedAt', text, required)
    .addColumn('clockFlaggedAt', text)
    .addColumn('filedAt', text)
    .addColumn('image', bytes, required)
    .execute();
  await db.schema
    .createTable('outstanding')
    .addColumn('id', text, primaryKey)
    .addColumn('kind', text, required)
    .addColumn('orderId', text, requiredReference('orders'))
    .addColumn('orderLineId', text, requiredReference('order_lines'))
    .addColumn('rootLineId', text, required)
    .addColumn('partyId', text, required)
    .addColumn('productId', text, required)
    .addColumn('qty', integer, required)
    .addColumn('amount', integer, required)
    .addColumn('reason', text)
    .addColumn('shortfallNumber', integer, required)
    .addColumn('followUpOrderId', text, references('orders'))
    .addColumn('followUpLineId', text)
    .addColumn('day', text, required)
    .addColumn('createdAt', text, required)
    .addColumn('stockAnnouncedAt', text)
    .addColumn('resolvedAt', text)
    .addColumn('resolvedBy', text)
    .addColumn('outcome', text)
    .addColumn('resolutionReason', text)
    .execute();
  await db.schema
    .createTable('submissions')
    .addColumn('id', text, primaryKey)
    .addColumn('orderId', text, requiredReference('orders'))
    .addColumn('driverId', text, required)
    .addColumn('entryKey', text, required)
    .addColumn('signatureId', text, requiredReference('signatures'))
    .addColumn('cause', text, required)
    .addColumn('content', text, required)
    .addColumn('outcome', text)
    .addColumn('reviewedAt', text)
    .addColumn('reviewedBy', text)
    .addUniqueConstraint('submissions_once', ['orderId', 'driverId', 'entryKey'])
    .execute();
  await db.schema
    .createTable('van_items')
    .addColumn('id', text, primaryKey)
    .addColumn('orderId', text, requiredReference('orders'))
    .addColumn('orderLineId', text, required)
    .addColumn('rootLineId', text, required)
    .addColumn('productId', text, required)
    .addColumn('driverId', text)
    .addColumn('qty', integer, required)
    .addColumn('createdAt', text, required)
    .addColumn('settledAt', text)
    .addColumn('outcome', text)
    .execute();
}

// The partial indexes hold only unfinished work, so working lists cost the same however long the history is.
const INDEXES = [
  'orders_by_type on orders (type, id)',
  'orders_by_status on orders (type, status, id)',
  'orders_by_party on orders ("partyId", type, status, id)',
  'orders_by_driver on orders ("driverId", "partyId", type, status, id) where "driverId" is not null',
  'orders_by_parent on orders ("parentOrderId", type, id) where "parentOrderId" is not null',
  'orders_by_entry on orders ("entryId") where "entryId" is not null',
  'orders_open on orders ("dueDate", id, type, stage) where stage is not null',
  'orders_open_by_party on orders ("partyId", stage, total) where stage is not null',
  'orders_open_by_driver on orders ("driverId", "dueDate", id, stage) where stage is not null',
  'orders_delivered_by_driver on orders ("driverId", "deliveredAt", id) where "deliveredAt" is not null',
  'order_lines_by_order on order_lines ("orderId", position)',
  'order_lines_by_root on order_lines ("rootLineId")',
  'order_lines_pending on order_lines ("productId", pending) where pending is not null',
  'order_events_by_order on order_events ("orderId", id)',
  'signatures_by_order on signatures ("orderId")',
  'outstanding_open on outstanding ("partyId", id, kind, "resolvedAt") where "resolvedAt" is null',
  'outstanding_open_by_product on outstanding ("productId", "resolvedAt") where "resolvedAt" is null',
  'outstanding_by_party on outstanding ("partyId", kind, id)',
  'outstanding_by_product on outstanding ("productId", kind, id)',
  'outstanding_by_line on outstanding ("orderLineId")',
  'outstanding_by_root_line on outstanding ("rootLineId", kind)',
  'outstanding_by_order on outstanding ("orderId", kind, id)',
  'outstanding_by_follow_up on outstanding ("followUpOrderId", kind, id)',
  'submissions_open on submissions (id) where "reviewedAt" is null',
  'van_items_open on van_items (id) where "settledAt" is null',
  'van_items_open_by_product on van_items ("productId") where "settledAt" is null',
  'van_items_by_line on van_items ("orderLineId")',
];

export async function up(db: MigrationDb): Promise<void> {
  await createOrderTables(db);
  await createDeliveryTables(db);
  for (const index of INDEXES) await sql.raw(`create index ${index}`).execute(db);
  for (const type of ['sales', 'purchase', 'return']) await createSerial(db, `${type}_order`);
}
