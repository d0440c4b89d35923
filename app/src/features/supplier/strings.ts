import {defineStrings} from '../../i18n';

export const strings = defineStrings('supplierOrders', {
  en: {
    orders: 'Orders to me',
    filter: 'Which orders',
    open: 'To deliver',
    new: 'New',
    acknowledge: 'Acknowledge',
    acknowledged: '{{code}} acknowledged',
    noOrders: 'No orders waiting',
    noOrdersHint: 'You will be alerted when the warehouse orders from you.',
    history: 'Delivery history',
    discrepancy: 'Discrepancy total {{amount}}',
    noDiscrepancy: 'No discrepancy',
    noHistory: 'No deliveries yet',
    noHistoryHint: 'An order appears here once the warehouse has counted it in.',
  },
  vi: {
    orders: 'Đơn đặt hàng',
    filter: 'Lọc đơn hàng',
    open: 'Cần giao',
    new: 'Mới',
    acknowledge: 'Xác nhận',
    acknowledged: 'Đã xác nhận {{code}}',
    noOrders: 'Không có đơn đang chờ',
    noOrdersHint: 'Bạn sẽ được báo khi kho đặt hàng.',
    history: 'Lịch sử giao hàng',
    discrepancy: 'Tổng chênh lệch {{amount}}',
    noDiscrepancy: 'Không chênh lệch',
    noHistory: 'Chưa có lần giao nào',
    noHistoryHint: 'Đơn hàng sẽ hiện ở đây khi kho đã kiểm nhận.',
  },
});
