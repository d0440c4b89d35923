import type {AppWords} from '../../types';

export const serverTrouble: AppWords['serverTrouble'] = {
  details: 'Chi tiết',
  title: 'Máy chủ cần được kiểm tra',
  hint: 'Hãy báo cho quản trị viên ngay hôm nay. Cảnh báo sẽ tự mất khi sự cố được khắc phục.',
  since: 'Phát hiện lúc: {{time}}',
  'writes.title': 'Máy chủ không lưu được thay đổi',
  'writes.effect': 'Bạn vẫn tra cứu được. Điện thoại của tài xế giữ lại dữ liệu và sẽ gửi sau.',
  'check.title': 'Lần kiểm tra hằng đêm phát hiện lỗi',
  'check.effect': 'Một số dữ liệu tồn kho, tiền hoặc chứng từ giao hàng có thể bị sai hoặc hỏng.',
  'upkeep.title': 'Sao lưu và kiểm tra không hoàn tất',
  'upkeep.effect': 'Dữ liệu gần đây có thể chưa được sao lưu, và lỗi có thể không được phát hiện.',
  'backup.title': 'Sao lưu đang bị lỗi',
  'backup.effect': 'Nếu máy chủ hỏng lúc này, dữ liệu từ lần sao lưu cuối đến nay sẽ bị mất.',
  'disk.title': 'Ổ đĩa của máy chủ sắp đầy',
  'disk.effect': 'Khi ổ đĩa đầy, việc sao lưu sẽ dừng và không lưu được gì nữa.',
};
