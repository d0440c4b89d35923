import type {AwkwardBusiness} from './awkwardBusiness';

/** A name, an address, and the buttons to press there, in either language. */
export type Stop = [name: string, path: string, ...presses: RegExp[]];

const MORE = /^(More actions|Thao tác khác)/;

const managersOrders = ({stocktake, orders, partyId, rice, van}: AwkwardBusiness): Stop[] => [
  ['orders', `orders?order=${orders.short.id}`],
  ['orders-to-assign', 'orders?filter=to_assign'],
  ['orders-incoming', 'orders?type=purchase'],
  ['menu', 'orders', /^Menu$/],
  ['notifications', 'notifications'],
  ['order-short', `orders/${orders.short.id}`],
  ['order-held', `orders/${orders.held.id}`],
  ['order-received', `orders/${orders.received.id}`],
  ['order-assign', `orders/${orders.checked.id}`, /^(Assign a driver|Phân công tài xế)$/],
  ['order-actions', `orders/${orders.onTheRoad.id}`, MORE],
  ['order-stop', `orders/${orders.onTheRoad.id}`, MORE, /^(Stop order|Dừng đơn)$/],
  ['order-date', `orders/${orders.onTheRoad.id}`, MORE, /^(Change date|Đổi ngày)$/],
  ['order-form', `order-form?mode=repeat&orderId=${orders.short.id}`],
  ['order-form-products', `order-form?type=sales&partyId=${partyId}`, /^(Add products|Thêm sản phẩm)$/],
  ['purchase-form', `order-form?type=purchase&partyId=${orders.bought.partyId}`],
  ['check', `orders/${orders.toCheck.id}/check`],
  ['check-confirm', `orders/${orders.bought.id}/check`, /^(Confirm|Xác nhận)/],
  ['check-line', `orders/${orders.bought.id}/check`, /^(Rejects and price of|Hàng không nhận và giá của) Gạo/],
  ['check-closed', `orders/${orders.received.id}/check`],
  ['scan', 'scan'],
  ['stock', `stock/${rice.id}`],
  ['stock-count', `stock/${rice.id}`, /^(Count the shelf|Đếm kệ)$/],
  ['stocktakes', 'stocktakes'],
  ['stocktake-count', `stocktakes/${stocktake.id}/count`, /^Extra virgin/],
  ['stocktake-review', `stocktakes/${stocktake.id}`],
  ['outstanding', 'outstanding'],
  ['outstanding-resolve', 'outstanding?list=returns', /^(Resolved|Đã xử lý):/],
  ['outstanding-returns', 'outstanding?list=returns'],
  ['outstanding-vans', 'outstanding?list=vanItems'],
  ['submissions', 'submissions'],
  ['vans', 'vans'],
  ['van', `vans/${van.today}/${van.driverId}`],
  ['van-stop', `vans/${van.today}/${van.driverId}`, /^1 Nhà hàng/],
  ['no-van', `vans/${van.tomorrow}/none`],
  ['close-van', `close-van/${van.driverId}`],
  ['rounds', 'rounds'],
  ['round-form', `round-form?roundId=${van.roundId}`],
];

const managersOffice = ({runs, partyId, rice, period}: AwkwardBusiness): Stop[] => [
  ['production', 'production'],
  ['production-draft', `production/${runs.draft.id}`],
  ['production-done', `production/${runs.finished.id}`],
  ['production-form', `production-form?runId=${runs.draft.id}`],
  ['production-finish', `production/${runs.late.id}/finish`],
  ['reports', 'reports'],
  ['reports-stock', 'reports?table=stock'],
  ['reports-export', 'reports', /^(Export|Xuất tệp)$/],
  ['reports-figure', `reports/figures/fill/${period}`],
  ['reports-customers', `reports/breakdowns/customer/${period}`],
  ['reports-products', `reports/breakdowns/product/${period}`],
  ['reports-runs', `reports/runs/${rice.id}/${period}`],
  ['reports-movements', `reports/stock/${rice.id}/${period}`],
  ['products', 'products'],
  ['product-form', `product-form?productId=${rice.id}`],
  ['categories', 'categories'],
  ['category-form', 'categories', /^(New category|Thêm danh mục)$/],
  ['customers', 'customers'],
  ['suppliers', 'suppliers'],
  ['company-form', `company-form?kind=customer&partyId=${partyId}`],
  ['company-prices', `companies/${partyId}/prices`],
  ['spreadsheets', 'import'],
  ['import', 'import/products'],
  ['payments', 'payments'],
  ['accountant-export', 'payments', /^(Export for the accountant|Xuất cho kế toán)$/],
  ['account', `payments/${partyId}`],
  ['payment-form', `payments/${partyId}`, /^(Record payment|Ghi nhận thanh toán)$/],
  ['settings', 'settings'],
  ['profile', 'profile'],
  ['password-form', 'profile', /^(Change password|Đổi mật khẩu)$/],
];

const driversDay = ({orders: {onTheRoad, short}}: AwkwardBusiness): Stop[] => [
  ['deliveries', 'deliveries'],
  ['delivery', `deliveries/${onTheRoad.id}`],
  ['attempt', `deliveries/${onTheRoad.id}`, /^(Could not deliver|Không giao được)$/],
  ['reconcile', `deliveries/${onTheRoad.id}/reconcile`],
  ['signature', `deliveries/${onTheRoad.id}/signature`, /^(Get signature|Lấy chữ ký)$/],
  ['signed-goods', `deliveries/${onTheRoad.id}/reconcile`, /^(Get signature|Lấy chữ ký)$/, /^(Goods|Xem hàng)$/],
  ['delivery-finished', `deliveries/${short.id}`],
  ['returns', 'returns'],
  ['return-picker', 'returns', /^(New return|Tạo đơn trả)$/],
  ['return-form', `orders/${short.id}/return`],
  ['sync', 'sync'],
];

const customersShop = ({orders}: AwkwardBusiness): Stop[] => [
  ['catalogue', 'catalogue'],
  ['catalogue-products', 'catalogue', /^Thực phẩm khô/, /^(Add|Thêm) Extra virgin/],
  ['cart', 'cart'],
  ['my-orders', 'orders'],
  ['my-order', `orders/${orders.short.id}`],
  ['debt', 'debt'],
  ['documents', 'documents'],
];

const suppliersOffice = ({orders}: AwkwardBusiness): Stop[] => [
  ['orders-to-me', 'orders'],
  ['order-to-me', `orders/${orders.bought.id}`],
  ['prices', 'prices'],
  ['price-form', 'price-form'],
  ['history', 'history'],
];

export const TOURS = [
  {name: 'manager’s orders', role: 'manager', stopsIn: managersOrders},
  {name: 'manager’s office', role: 'manager', stopsIn: managersOffice},
  {name: 'driver’s day', role: 'driver', stopsIn: driversDay},
  {name: 'customer’s shop', role: 'customer', stopsIn: customersShop},
  {name: 'supplier’s office', role: 'supplier', stopsIn: suppliersOffice},
] as const;
