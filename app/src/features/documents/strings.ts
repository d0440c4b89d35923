import {defineStrings} from '../../i18n';

export const strings = defineStrings('documents', {
  en: {
    title: 'Documents',
    kind: {
      invoice: 'Invoice',
      credit_note: 'Credit note',
      delivery_note: 'Delivery note',
      receipt_slip: 'Receipt slip',
      picking_slip: 'Picking slip',
    },
    kinds: {invoice: 'Invoices', credit_note: 'Credit notes', delivery_note: 'Delivery notes'},
    filter: 'Kind of document',
    downloadNamed: 'Download {{name}}',
    pickingHint: 'With the QR code for Order check',
    labels: {
      title: 'Barcode labels',
      download: 'Download labels',
      allProducts: 'All products',
      copies: 'Copies of each code',
      hint: 'For A4 sheets of 24 labels, 70 × 37 mm. Print at actual size.',
    },
    empty: 'No documents yet',
    emptyHint: 'Each delivery brings an invoice and a signed delivery note.',
    noneOfKind: 'None of these yet',
  },
  vi: {
    title: 'Chứng từ',
    kind: {
      invoice: 'Hóa đơn',
      credit_note: 'Phiếu ghi có',
      delivery_note: 'Phiếu giao hàng',
      receipt_slip: 'Phiếu nhập kho',
      picking_slip: 'Phiếu soạn hàng',
    },
    kinds: {invoice: 'Hóa đơn', credit_note: 'Phiếu ghi có', delivery_note: 'Phiếu giao hàng'},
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
  },
});
