// Params: `status` is a key of the status names below, and `day` is YYYY-MM-DD. `context` picks a variant, as in i18next.
export const en = {
  order_placed: {title: 'New order {{code}}', body: '{{party}}: due on {{day, day}}.'},
  status_changed: {title: '{{code}}: {{status, status}}', body: 'Order for {{party}}'},
  shortfall: {title: 'Shortfall on {{code}}', body: '{{party}}: the remainder is due on {{day, day}}.'},
  attempt_failed: {
    title: 'Could not deliver {{code}}',
    body: '{{party}}: the next attempt is on {{day, day}}. Reason: {{reason}}',
  },
  return_created: {title: 'New return {{code}}', body: '{{party}} is returning goods.'},
  credit_issued: {title: 'Credit note {{number}}', body: '{{amount, currency}} is credited to you for {{code}}.'},
  remainder_coming: {
    title: 'The rest of {{code}} is coming',
    body: '{{product}}: {{delivered, number}} of {{ordered, number}} delivered, {{remainder, number}} coming on {{day, day}}.',
    body_several:
      '{{product}}: {{delivered, number}} of {{ordered, number}} delivered, {{remainder, number}} coming on {{day, day}}. Other lines that follow with it: {{others}}.',
  },
  lines_changed: {title: '{{code}} was changed', body: 'The lines of the order for {{party}} have changed.'},
  date_changed: {title: '{{code}} has a new date', body: '{{party}}: now due on {{day, day}}.'},
  order_stopped: {title: '{{code}} was stopped', body: 'The order for {{party}} will not go ahead.'},
  driver_released: {title: '{{code}} went to another driver', body: 'You no longer need to deliver it.'},
  delivery_to_review: {title: 'Signed delivery to review', body: '{{code}} for {{party}} waits in Outstanding.'},
  stock_arrived: {title: '{{product}} is in stock', body: '{{party}} is waiting for {{qty, number}} on {{code}}.'},
};

export const vi: typeof en = {
  order_placed: {title: 'Đơn hàng mới {{code}}', body: '{{party}}: giao vào {{day, day}}.'},
  status_changed: {title: '{{code}}: {{status, status}}', body: 'Đơn hàng của {{party}}'},
  shortfall: {title: 'Đơn {{code}} giao thiếu', body: '{{party}}: phần còn lại sẽ giao vào {{day, day}}.'},
  attempt_failed: {
    title: 'Không giao được đơn {{code}}',
    body: '{{party}}: sẽ giao lại vào {{day, day}}. Lý do: {{reason}}',
  },
  return_created: {title: 'Đơn trả hàng mới {{code}}', body: '{{party}} trả lại hàng.'},
  credit_issued: {title: 'Phiếu ghi có {{number}}', body: 'Bạn được giảm nợ {{amount, currency}} cho đơn {{code}}.'},
  remainder_coming: {
    title: 'Phần còn lại của đơn {{code}} sắp giao',
    body: '{{product}}: đã giao {{delivered, number}} trên {{ordered, number}}, còn {{remainder, number}} sẽ giao vào {{day, day}}.',
    body_several:
      '{{product}}: đã giao {{delivered, number}} trên {{ordered, number}}, còn {{remainder, number}} sẽ giao vào {{day, day}}, cùng {{others}} mặt hàng khác.',
  },
  lines_changed: {title: 'Đơn {{code}} đã thay đổi', body: 'Các mặt hàng trong đơn của {{party}} đã thay đổi.'},
  date_changed: {title: 'Đơn {{code}} có ngày giao mới', body: '{{party}}: sẽ giao vào {{day, day}}.'},
  order_stopped: {title: 'Đơn {{code}} đã dừng', body: 'Đơn hàng của {{party}} sẽ không được thực hiện tiếp.'},
  driver_released: {title: 'Đơn {{code}} đã chuyển cho tài xế khác', body: 'Bạn không cần giao đơn này nữa.'},
  delivery_to_review: {title: 'Đơn đã ký cần xem xét', body: 'Đơn {{code}} của {{party}} đang chờ trong mục tồn đọng.'},
  stock_arrived: {title: '{{product}} đã có hàng', body: '{{party}} đang chờ {{qty, number}} trong đơn {{code}}.'},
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
