import {defineStrings} from '../../i18n';

export const strings = defineStrings('notifications', {
  en: {
    title: 'Notifications',
    empty: 'No notifications yet',
    emptyHint: 'New orders and status changes will appear here.',
    readAll: 'Mark all as read',
    unread: 'Unread',
    newDelivery: 'A new delivery is waiting for you',
  },
  vi: {
    title: 'Thông báo',
    empty: 'Chưa có thông báo',
    emptyHint: 'Đơn mới và thay đổi trạng thái sẽ hiện ở đây.',
    readAll: 'Đánh dấu tất cả đã đọc',
    unread: 'Chưa đọc',
    newDelivery: 'Bạn có đơn giao mới',
  },
});
