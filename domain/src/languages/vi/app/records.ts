import type {AppWords} from '../../types';

export const records: AppWords['records'] = {
  show: 'Hiển thị',
  active: 'Đang dùng',
  archived: 'Đã lưu trữ',
  noneArchived: 'Chưa lưu trữ mục nào',
  noneArchivedHint: 'Những mục đã lưu trữ nằm ở đây và có thể khôi phục.',
  import: 'Nhập từ bảng tính',
  archive: 'Lưu trữ',
  archiveTitle: 'Lưu trữ {{name}}?',
  restore: 'Khôi phục',
  wasArchived: 'Đã lưu trữ',
  wasRestored: 'Đã khôi phục',
  saveFirst: 'Hãy lưu các thay đổi trước.',
  checkFields: 'Chưa lưu. Hãy kiểm tra các ô được đánh dấu.',
};
