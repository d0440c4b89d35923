import type {AppWords} from '../../types';

export const unbookedWork: AppWords['unbookedWork'] = {
  delivery: '{{name}} đã giao · {{time}}',
  return: '{{name}} đã nhận hàng trả · {{time}}',
  cause: 'Mục này bị mất khi khôi phục dữ liệu. Máy của tài xế đã gửi lại nhưng không tự ghi sổ được.',
  short: '{{qty}}/{{ordered}}',
  restNotWanted: '{{qty}}/{{ordered}}, phần thiếu không lấy nữa',
  bookOn: 'Ghi vào {{code}}',
  bookAsNew: 'Ghi thành đơn mới',
  chooseOrder: 'Chọn đơn',
  noOrders: 'Khách này không có đơn nào phù hợp',
  noCustomer: 'Bản sao lưu cũng không có khách này. Hãy thêm khách, nhập đơn bằng tay rồi bỏ qua mục này.',
  alreadyDelivered: 'Đơn này đã được giao với chữ ký khác. Chỉ ghi sổ nếu hàng đã giao hai lần.',
  booked: 'Đã ghi vào {{code}}',
  dismiss: 'Bỏ qua',
  dismissTitle: 'Bỏ qua mà không ghi sổ?',
  dismissHint: 'Tồn kho và công nợ không đổi. Hàng và chữ ký vẫn được lưu trong mục đã xem xét.',
  dismissed: 'Đã bỏ qua',
  payment: '{{name}} đã thu tiền, {{time}}',
  bookOnAccount: 'Ghi vào công nợ của khách',
  bookedOnAccount: 'Đã ghi vào công nợ của khách',
};
