import type {ServerWords} from '../../types';

export const notices: ServerWords['notices'] = {
  order_placed: {title: 'Đơn hàng mới {{code}}', body: '{{party}}: giao vào {{day, day}}.'},
  status_changed: {title: '{{code}}: {{status, status}}', body: 'Đơn hàng của {{party}}'},
  shortfall: {
    title: 'Đơn {{code}} giao thiếu',
    body: '{{party}}: phần thiếu sẽ giao bù vào {{day, day}}.',
    body_not_wanted: '{{party}} không lấy phần hàng thiếu. Phần này sẽ không giao bù.',
  },
  attempt_failed: {
    title: 'Không giao được đơn {{code}}',
    body: '{{party}}: sẽ giao lại vào {{day, day}}. Lý do: {{reason, reason}}',
    body_later: '{{party}}: tài xế sẽ quay lại trong hôm nay. Lý do: {{reason, reason}}',
    body_noted: '{{party}}: {{driver}} đã đến nơi trước khi biết đơn thay đổi. Lý do: {{reason, reason}}',
  },
  visit_failed: {
    title: 'Chúng tôi chưa giao được đơn {{code}}',
    body: 'Chúng tôi sẽ giao lại vào {{day, day}}.',
    body_later: 'Tài xế sẽ quay lại trong hôm nay.',
  },
  return_created: {title: 'Đơn trả hàng mới {{code}}', body: '{{party}} trả lại hàng.'},
  credit_issued: {title: 'Phiếu giảm nợ {{number}}', body: 'Bạn được giảm nợ {{amount, currency}} cho đơn {{code}}.'},
  part_follows: {
    title: 'Một phần đơn {{code}} sẽ giao sau',
    body: '{{product}}: giao {{coming, number}}/{{ordered, number}} vào {{day, day}}, còn {{rest, number}} sẽ giao sau. Bạn chỉ trả tiền cho hàng đã nhận.',
    body_several:
      '{{product}}: giao {{coming, number}}/{{ordered, number}} vào {{day, day}}, còn {{rest, number}} sẽ giao sau. Số dòng khác cũng thiếu: {{others}}. Bạn chỉ trả tiền cho hàng đã nhận.',
  },
  nothing_follows: {
    title: '{{product}} dự kiến giao đủ',
    body: 'Chúng tôi dự kiến giao đủ {{ordered, number}} cùng đơn {{code}} vào {{day, day}}.',
  },
  remainder_coming: {
    title: 'Đơn {{code}} sẽ được giao bù',
    body: '{{product}}: đã giao {{delivered, number}}/{{ordered, number}}, còn {{remainder, number}} sẽ giao vào {{day, day}}.',
    body_several:
      '{{product}}: đã giao {{delivered, number}}/{{ordered, number}}, còn {{remainder, number}} sẽ giao vào {{day, day}}, cùng {{others}} mặt hàng khác.',
  },
  lines_changed: {
    title: 'Đơn {{code}} đã thay đổi',
    body: 'Các mặt hàng trong đơn của {{party}} đã thay đổi.',
    body_listed: '{{changes, changes}}',
    body_more: '{{changes, changes}}, cùng {{others}} thay đổi khác.',
  },
  order_corrected: {
    title: 'Đơn {{code}} đã được đính chính',
    body: '{{changes, changes}}',
    body_more: '{{changes, changes}}, cùng {{others}} thay đổi khác.',
  },
  payment_reversed: {
    title: 'Một khoản thanh toán đã bị hủy',
    body: '{{amount, currency}} không còn được tính là {{party}} đã trả.',
  },
  date_changed: {title: 'Đơn {{code}} có ngày giao mới', body: '{{party}}: sẽ giao vào {{day, day}}.'},
  order_stopped: {title: 'Đơn {{code}} đã dừng', body: 'Đơn hàng của {{party}} sẽ không được thực hiện tiếp.'},
  driver_released: {title: 'Đơn {{code}} đã chuyển cho tài xế khác', body: 'Bạn không cần giao đơn này nữa.'},
  delivery_to_review: {title: 'Đơn đã ký cần xem xét', body: 'Đơn {{code}} của {{party}} đang chờ trong mục Tồn đọng.'},
  delivery_reviewed: {
    title: 'Lần giao {{code}} của bạn đã được xem xét',
    body: 'Quản lý đã chấp nhận.',
    body_dismissed: 'Quản lý không ghi nhận. Xem thẻ Đồng bộ.',
  },
  work_not_booked: {
    title: 'Việc của tài xế cần ghi sổ',
    body: 'Đơn {{code}} của {{party}} bị mất khi khôi phục dữ liệu, đang chờ trong mục Tồn đọng.',
  },
  stock_arrived: {title: '{{product}} đã có hàng', body: '{{party}} đang chờ {{qty, number}} trong đơn {{code}}.'},
  payment_corrected: {
    title: 'Một khoản thanh toán đã được đính chính',
    body: '{{party}} đã trả {{right, currency}}, không phải {{amount, currency}}.',
  },
};
