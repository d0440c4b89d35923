import type {AppWords} from '../../types';

export const priceList: AppWords['priceList'] = {
  title: 'Bảng giá',
  none: 'Chưa có giá',
  noneHint: 'Hãy thêm giá cho từng sản phẩm bạn cung cấp. Kho sẽ đặt hàng theo giá này.',
  add: 'Thêm giá',
  edit: 'Sửa giá',
  per: 'mỗi {{unit}}',
  state: {upcoming: 'Bắt đầu từ {{day}}', current: 'Đang áp dụng từ {{day}}', replaced: 'Giá cũ, từ {{day}}'},
  product: 'Sản phẩm',
  noProducts: 'Chưa có sản phẩm',
  noProductsHint: 'Kho cần thêm sản phẩm trước.',
  unitPrice: 'Đơn giá',
  effectiveFrom: 'Áp dụng từ ngày',
  effectiveHint: 'Các đơn đã đặt vẫn giữ giá cũ.',
  holdsUntil: 'Giá hiện tại {{price}} vẫn áp dụng cho đến ngày đó.',
  deleteTitle: 'Xóa giá này?',
  deleteMessage: 'Giá trước đó của {{name}}, nếu có, sẽ được áp dụng lại.',
  deleted: 'Đã xóa giá',
};
