import {defineStrings} from '../../i18n';

export const figureStrings = defineStrings('figures', {
  en: {
    name: {
      onTime: 'On time',
      fill: 'Fill rate',
      onTimeInFull: 'On time and in full',
      returnRate: 'Return rate',
      inbound: 'Inbound',
      outbound: 'Outbound',
      toCheck: 'Placed to checked',
      toDeliver: 'Checked to delivered',
      supplierOnTime: 'On time',
      supplierFill: 'Fill rate',
      shortfalls: 'Shortfalls',
      returns: 'Returns',
      production: 'Made against plan',
    },
    how: {
      onTime: 'Orders that had something signed for by the day first promised, out of the orders due.',
      fill: 'The value delivered on the orders due, without their follow-ups, out of their ordered value.',
      onTimeInFull: 'Orders that were on time with no line short, out of the orders due.',
      returnRate: 'The value of returns made in the period, out of the outbound value. Rejected returns do not count.',
      inbound: 'The value of the goods received from suppliers, on the day of the check.',
      outbound: 'The value of the goods that customers signed for, on the day of the signature.',
      toCheck:
        'The mean time from placing to the loading check, for orders delivered in the period, without follow-ups.',
      toDeliver:
        'The mean time from the loading check to the signature, for orders delivered in the period, without follow-ups.',
      supplierOnTime: 'Purchases of which something was received by the day first agreed, out of the purchases due.',
      supplierFill:
        'The value received on the purchases due, without any excess or follow-ups, out of their ordered value.',
      shortfalls:
        'The value of what customers got short, on the day of the delivery, with the reason that the driver gave.',
      returns: 'The value of the goods taken back, on the day of the return. Rejected returns do not count.',
      production:
        'The quantity made out of the quantity planned, for runs finished in the period. Overall, each product counts once for each of its runs.',
      due: 'An order is due if it was first promised for a day in the period, and is now delivered or past that day. Follow-ups, drafts, cancelled orders and those stopped at the customer’s wish are left out.',
    },
    partOf: '{{part}} of {{whole}}',
  },
  vi: {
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
      toCheck:
        'Thời gian trung bình từ lúc đặt đến lúc kiểm hàng của các đơn đã giao trong kỳ, không tính đơn giao bù.',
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
  },
});
