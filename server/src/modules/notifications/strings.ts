// Params: `status` is a key of the status names below, and `day` is YYYY-MM-DD. `context` picks a variant, as in i18next.
export const en = {
  order_placed: {title: 'New order {{code}}', body: 'An order was placed for {{party}}.'},
  status_changed: {title: '{{code}}: {{status, status}}', body: 'Order for {{party}}'},
  shortfall: {title: 'Shortfall on {{code}}', body: '{{party}}: the remainder is due on {{day, day}}.'},
  attempt_failed: {title: 'Could not deliver {{code}}', body: '{{party}}: the next attempt is on {{day, day}}.'},
  return_created: {title: 'New return {{code}}', body: '{{party}} is returning goods.'},
};

export const vi: typeof en = {
  order_placed: {title: 'Đơn hàng mới {{code}}', body: 'Đã đặt một đơn hàng cho {{party}}.'},
  status_changed: {title: '{{code}}: {{status, status}}', body: 'Đơn hàng của {{party}}'},
  shortfall: {title: 'Đơn {{code}} giao thiếu', body: '{{party}}: phần còn lại sẽ giao ngày {{day, day}}.'},
  attempt_failed: {title: 'Không giao được đơn {{code}}', body: '{{party}}: sẽ giao lại ngày {{day, day}}.'},
  return_created: {title: 'Đơn trả hàng mới {{code}}', body: '{{party}} trả lại hàng.'},
};

export const statusEn = {
  draft: 'Draft',
  placed: 'Placed',
  acknowledged: 'Acknowledged',
  checked: 'Checked',
  received: 'Received',
  resolved: 'Resolved',
  assigned: 'Assigned',
  accepted: 'Accepted',
  in_transit: 'In transit',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export const statusVi: typeof statusEn = {
  draft: 'Nháp',
  placed: 'Đã đặt',
  acknowledged: 'Đã xác nhận',
  checked: 'Đã kiểm',
  received: 'Đã nhập kho',
  resolved: 'Đã xử lý',
  assigned: 'Đã phân công',
  accepted: 'Đã nhận đơn',
  in_transit: 'Đang giao',
  delivered: 'Đã giao',
  cancelled: 'Đã hủy',
};
