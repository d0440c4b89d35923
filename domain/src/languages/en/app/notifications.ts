export const notifications = {
  title: 'Notifications',
  empty: 'No notifications yet',
  emptyHint: 'New orders and status changes will appear here.',
  readAll: 'Mark all as read',
  unread: 'Unread',
  run: '{{orders}} orders: {{status}}',
  unfold: 'Show each',
  fold: 'Hide them',
  newDelivery: 'A new delivery is waiting for you',
};
