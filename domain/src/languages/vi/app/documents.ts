import type {AppWords} from '../../types';

export const documents: AppWords['documents'] = {
  title: 'Chứng từ',
  kind: {
    invoice: 'Hóa đơn',
    credit_note: 'Phiếu giảm nợ',
    delivery_note: 'Phiếu giao hàng',
    receipt_slip: 'Phiếu nhập kho',
    picking_slip: 'Phiếu soạn hàng',
  },
  kinds: {invoice: 'Hóa đơn', credit_note: 'Phiếu giảm nợ', delivery_note: 'Phiếu giao hàng'},
  filter: 'Loại chứng từ',
  downloadNamed: 'Tải về {{name}}',
  pickingHint: 'Có mã QR để kiểm đơn',
  labels: {
    title: 'Nhãn mã vạch',
    download: 'Tải nhãn',
    allProducts: 'Tất cả sản phẩm',
    copies: 'Số nhãn cho mỗi mã',
    hint: 'Dùng giấy A4 loại 24 nhãn, 70 × 37 mm. In đúng kích thước thật.',
  },
  empty: 'Chưa có chứng từ',
  emptyHint: 'Mỗi lần giao hàng có một hóa đơn và một phiếu giao hàng đã ký.',
  noneOfKind: 'Chưa có chứng từ loại này',
};
