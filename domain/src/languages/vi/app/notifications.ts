import type {AppWords} from '../../types';

export const notifications: AppWords['notifications'] = {
  title: 'Thông báo',
  empty: 'Chưa có thông báo',
  emptyHint: 'Đơn mới và thay đổi trạng thái sẽ hiện ở đây.',
  readAll: 'Đánh dấu tất cả đã đọc',
  unread: 'Chưa đọc',
  run: '{{orders}} đơn: {{status}}',
  unfold: 'Xem từng đơn',
  fold: 'Thu gọn',
  newDelivery: 'Bạn có đơn giao mới',
};
