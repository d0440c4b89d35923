import type {AppWords} from '../../types';

export const figures: AppWords['figures'] = {
  name: {
    onTime: 'Đúng hạn',
    fill: 'Tỷ lệ đáp ứng',
    onTimeInFull: 'Đúng hạn và đủ',
    returnRate: 'Tỷ lệ trả hàng',
    inbound: 'Hàng nhập',
    outbound: 'Hàng xuất',
    toCheck: 'Từ đặt đến kiểm',
    toDeliver: 'Từ kiểm đến giao',
    supplierOnTime: 'Đúng hạn',
    supplierFill: 'Tỷ lệ đáp ứng',
    shortfalls: 'Giao thiếu',
    returns: 'Hàng trả lại',
    production: 'Đạt kế hoạch',
  },
  how: {
    onTime: 'Số đơn có hàng được ký nhận không muộn hơn ngày hẹn đầu tiên, chia cho số đơn đến hạn.',
    fill: 'Giá trị đã giao của các đơn đến hạn, không tính đơn giao bù, chia cho giá trị đã đặt.',
    onTimeInFull: 'Số đơn đúng hạn và không thiếu dòng nào, chia cho số đơn đến hạn.',
    returnRate: 'Giá trị hàng trả trong kỳ chia cho giá trị hàng xuất. Không tính hàng trả bị từ chối.',
    inbound: 'Giá trị hàng nhận từ nhà cung cấp, tính vào ngày kiểm hàng.',
    outbound: 'Giá trị hàng khách đã ký nhận, tính vào ngày ký.',
    toCheck: 'Thời gian trung bình từ lúc đặt đến lúc kiểm hàng của các đơn đã giao trong kỳ, không tính đơn giao bù.',
    toDeliver:
      'Thời gian trung bình từ lúc kiểm hàng đến lúc ký nhận của các đơn đã giao trong kỳ, không tính đơn giao bù.',
    supplierOnTime: 'Số đơn mua có hàng về không muộn hơn ngày hẹn đầu tiên, chia cho số đơn mua đến hạn.',
    supplierFill:
      'Giá trị đã nhận của các đơn mua đến hạn, không tính phần dư và đơn giao bù, chia cho giá trị đã đặt.',
    shortfalls: 'Giá trị hàng giao thiếu cho khách, tính vào ngày giao, theo lý do tài xế ghi.',
    returns: 'Giá trị hàng nhận lại, tính vào ngày trả. Không tính hàng trả bị từ chối.',
    production:
      'Số lượng thực tế chia cho số lượng kế hoạch của các lệnh hoàn thành trong kỳ. Khi tính chung, mỗi sản phẩm được tính theo số lệnh của nó.',
    due: 'Đơn đến hạn là đơn có ngày hẹn đầu tiên nằm trong kỳ, và đã giao hoặc đã qua ngày đó. Không tính đơn giao bù, đơn nháp, đơn đã hủy và đơn dừng theo ý khách.',
  },
  partOf: '{{part}} trên {{whole}}',
};
