import type {AppWords} from '../../types';

export const device: AppWords['device'] = {
  gotIt: 'Đã hiểu',
  untrusted: 'Điện thoại không tin cậy chứng chỉ của máy chủ. Hãy kiểm tra ngày giờ trên máy, rồi báo quản trị viên.',
  update: {
    ready: 'Đã có phiên bản mới.',
    now: 'Cập nhật',
    needed: 'Hãy xin quản trị viên bản ứng dụng mới và cài đè lên bản này. Dữ liệu của bạn vẫn được gửi đi.',
  },
  install: {
    title: 'Cài ứng dụng',
    why: 'Hãy cài ứng dụng để điện thoại giữ được các chữ ký chưa gửi.',
    now: 'Cài ngay',
    sendFirst: 'Hãy gửi hết các mục đang chờ trong Đồng bộ trước. Chúng không được chuyển sang ứng dụng đã cài.',
    share: 'Chạm nút Chia sẻ của trình duyệt.',
    addToHome: 'Chọn “Thêm vào Màn hình chính”.',
    signInAgain: 'Mở Warehouse từ màn hình chính và đăng nhập ở đó.',
    menu: 'Mở menu của trình duyệt.',
    chooseInstall: 'Chọn “Cài đặt ứng dụng” hoặc “Thêm vào màn hình chính”.',
    openIt: 'Từ nay, hãy mở Warehouse từ màn hình chính.',
  },
  failure: {
    title: 'Màn hình này gặp lỗi',
    hint: 'Những gì bạn đã lưu hoặc đã ký vẫn còn. Nếu lỗi lặp lại, hãy cho quản trị viên xem trang này.',
    startAgain: 'Mở lại',
  },
};
