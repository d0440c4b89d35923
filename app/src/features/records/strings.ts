import {defineStrings} from '../../i18n';

export const recordStrings = defineStrings('records', {
  en: {
    show: 'Show',
    active: 'In use',
    archived: 'Archived',
    noneArchived: 'Nothing is archived',
    noneArchivedHint: 'What you archive waits here, and can be restored.',
    archive: 'Archive',
    archiveTitle: 'Archive {{name}}?',
    restore: 'Restore',
    wasArchived: 'Archived',
    wasRestored: 'Restored',
    saveFirst: 'Save your changes first.',
    checkFields: 'Not saved. Check the marked fields.',
  },
  vi: {
    show: 'Hiển thị',
    active: 'Đang dùng',
    archived: 'Đã lưu trữ',
    noneArchived: 'Chưa lưu trữ mục nào',
    noneArchivedHint: 'Những mục đã lưu trữ nằm ở đây và có thể khôi phục.',
    archive: 'Lưu trữ',
    archiveTitle: 'Lưu trữ {{name}}?',
    restore: 'Khôi phục',
    wasArchived: 'Đã lưu trữ',
    wasRestored: 'Đã khôi phục',
    saveFirst: 'Hãy lưu các thay đổi trước.',
    checkFields: 'Chưa lưu. Hãy kiểm tra các ô được đánh dấu.',
  },
});
