import type {Locale} from '@wdm/domain';
import {createInstance} from 'i18next';

export const en = {
  invoice: 'Invoice',
  credit_note: 'Credit note',
  delivery_note: 'Delivery note',
  receipt_slip: 'Goods-receipt slip',
  picking_slip: 'Picking slip',
  labels: 'Barcode labels',
  customer: 'Customer',
  supplier: 'Supplier',
  date: 'Date',
  order: 'Order',
  return: 'Return',
  paymentDue: 'Payment due',
  deliveryDue: 'Delivery due',
  sku: 'SKU',
  product: 'Product',
  unit: 'Unit',
  qty: 'Quantity',
  unitPrice: 'Unit price',
  amount: 'Amount',
  ordered: 'Ordered',
  delivered: 'Delivered',
  remainder: 'Remainder',
  counted: 'Counted',
  total: 'Total',
  totalCredited: 'Total credited',
  note: 'Note',
  remainderDue: 'The remainder is due on {{day}}. It is invoiced only when delivered.',
  signedBy: 'Signed by {{name}}, {{time}}',
  checkedBy: 'Checked by',
};

export const vi: typeof en = {
  invoice: 'Hóa đơn',
  credit_note: 'Phiếu ghi có',
  delivery_note: 'Phiếu giao hàng',
  receipt_slip: 'Phiếu nhập kho',
  picking_slip: 'Phiếu soạn hàng',
  labels: 'Nhãn mã vạch',
  customer: 'Khách hàng',
  supplier: 'Nhà cung cấp',
  date: 'Ngày',
  order: 'Đơn hàng',
  return: 'Đơn trả hàng',
  paymentDue: 'Hạn thanh toán',
  deliveryDue: 'Ngày giao',
  sku: 'Mã hàng',
  product: 'Sản phẩm',
  unit: 'Đơn vị',
  qty: 'Số lượng',
  unitPrice: 'Đơn giá',
  amount: 'Thành tiền',
  ordered: 'Đã đặt',
  delivered: 'Đã giao',
  remainder: 'Còn lại',
  counted: 'Thực đếm',
  total: 'Tổng cộng',
  totalCredited: 'Tổng ghi có',
  note: 'Ghi chú',
  remainderDue: 'Phần còn lại sẽ giao ngày {{day}} và chỉ tính tiền khi đã giao.',
  signedBy: 'Người ký nhận: {{name}}, {{time}}',
  checkedBy: 'Người kiểm hàng',
};

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  resources: {en: {translation: en}, vi: {translation: vi}},
  interpolation: {escapeValue: false},
});

export const wordsIn = (lng: Locale) => (key: keyof typeof en, params?: Record<string, string>) =>
  i18n.t(key, {replace: params, lng});

export type Words = ReturnType<typeof wordsIn>;
