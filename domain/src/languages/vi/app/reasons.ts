import type {AppWords} from '../../types';

export const reasons: AppWords['reasons'] = {
  out_of_stock: 'Hết hàng',
  damaged: 'Hư hỏng',
  refused: 'Khách từ chối',
  not_wanted: 'Khách không lấy nữa',
  expired: 'Hết hạn',
  wrong_item: 'Sai hàng',
  closed: 'Đóng cửa',
  nobody_there: 'Không có người nhận',
  wrong_address: 'Sai địa chỉ',
  out_of_time: 'Không kịp giờ',
  other_signature: 'Theo chữ ký khác',
  mistyped: 'Gõ nhầm',
  miscounted: 'Đếm nhầm',
  agreed_price: 'Giá đã thỏa thuận',
  lost: 'Thất lạc',
  written_off: 'Đã hủy bỏ',
  count: 'Kiểm đếm kệ',
  opening: 'Tồn đầu kỳ',
};
