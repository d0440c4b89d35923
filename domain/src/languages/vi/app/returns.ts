import type {AppWords} from '../../types';

export const returns: AppWords['returns'] = {
  title: 'Trả hàng',
  newReturn: 'Tạo đơn trả',
  empty: 'Chưa có đơn trả',
  emptyHint: 'Khi khách trả hàng, bấm Tạo đơn trả rồi chọn đơn đã giao.',
  pickOrder: 'Trả từ đơn nào?',
  nothingDelivered: 'Chưa có đơn đã giao',
  nothingDeliveredHint: 'Chỉ trả hàng được sau khi đơn đã giao.',
  from: 'Từ {{code}}',
  returnable: 'Tối đa {{qty}}',
  returnQty: 'Số lượng trả của {{name}}',
  tooMany: 'Chỉ có thể trả {{qty}}',
  reasonFor: 'Lý do trả {{name}}',
  usualReasons: 'Lý do thường gặp cho {{name}}',
  noLines: 'Nhập số lượng cho ít nhất một dòng',
  fixLine: 'Kiểm tra {{name}}',
  nothingLeft: 'Đơn này không còn gì để trả',
  addSignature: 'Thêm chữ ký (không bắt buộc)',
  useSignature: 'Dùng chữ ký này',
  submit: 'Lưu đơn trả',
  saved: 'Đã lưu đơn trả',
};
