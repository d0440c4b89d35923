import type {AppWords} from '../../types';

export const forms: AppWords['forms'] = {
  checkQuantity: 'Kiểm tra số lượng',
  keepQuantity: 'Giữ {{qty}}',
  notANumber: 'Đó là mã vừa quét nên không được tính là con số.',
  large: {
    title_other: 'Số liệu này có đúng không?',
    line: '{{name}}: {{qty}}, trong khi dự kiến {{expected}}',
    confirm: 'Đúng, lưu lại',
    correct: 'Không, sửa lại',
  },
  changedTo: 'Có người vừa đổi mục này thành “{{value}}”. Lưu lần nữa để thay bằng nội dung của bạn.',
  changed: 'Có người cũng vừa sửa mục này. Lưu lần nữa để thay bằng nội dung của bạn.',
  lost: {
    finding: 'Không có phản hồi nên chưa rõ đã lưu hay chưa. Ứng dụng đang kiểm tra.',
    leaving: 'Nội dung bạn gửi có thể đã được lưu. Ứng dụng sẽ báo ngay khi biết.',
    saved: 'Đã lưu',
    savedAs: '{{what}} đã được lưu',
    savedHint:
      'Nội dung bạn gửi từ “{{screen}}” ({{time}}) đã đến nơi, không cần nhập lại. Những gì bạn nhập sau đó chưa được lưu.',
    notSaved: 'Chưa được lưu',
    notSavedHint: 'Nội dung bạn gửi từ “{{screen}}” ({{time}}) không đến được máy chủ. Hãy gửi lại nếu vẫn cần.',
    payment: 'Khoản thanh toán {{amount}}',
    open: 'Xem',
    ok: 'Đã hiểu',
  },
};
