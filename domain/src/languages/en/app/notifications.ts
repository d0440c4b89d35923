export const notifications = {
  title: 'Notifications',
  empty: 'No notifications yet',
  emptyHint: 'New orders and status changes will appear here.',
  readAll: 'Mark all as read',
  unread: 'Unread',
  newDelivery: 'A new delivery is waiting for you',
};
