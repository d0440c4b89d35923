import type {AppWords} from '../../types';

export const supplierOrders: AppWords['supplierOrders'] = {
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
};
