import type {LineCorrection, Order, OrderLine} from '@wdm/domain';
import {CorrectionSheet} from '../../../components/correction/CorrectionSheet';
import type {Figure, Typed} from '../../../components/correction/figures';
import {useStrings} from '../../../i18n';

const keyOf = (line: OrderLine, field: keyof LineCorrection): string => `${field}_${line.id}`;

function correctionOf(line: OrderLine, changed: Partial<Typed>, typed: Typed): LineCorrection[] {
  const [qtyCounted, qtyDelivered, unitPrice, rest] = (
    ['qtyCounted', 'qtyDelivered', 'unitPrice', 'notWanted'] as const
  ).map(field => changed[keyOf(line, field)]);
  // What was called off stays called off when it grows.
  const calledOff = typed[keyOf(line, 'notWanted')] === 'yes';
  const notWanted = rest || (calledOff && (qtyCounted ?? qtyDelivered)) ? calledOff : undefined;
  return (qtyCounted ?? qtyDelivered ?? unitPrice ?? rest)
    ? [{lineId: line.id, qtyCounted, qtyDelivered, unitPrice, notWanted}]
    : [];
}

export function OrderCorrection({order, onClose}: {order: Order; onClose: () => void}) {
  const t = useStrings('corrections');
  const isSale = order.type === 'sales';

  function figuresOf(line: OrderLine): Figure[] {
    const expected = line.qtyOrdered;
    const counted: Figure = {
      key: keyOf(line, 'qtyCounted'),
      figure: isSale ? 'loaded' : 'received',
      was: line.qtyCounted ?? '0',
      expected,
    };
    if (line.qtyDelivered === null) return [counted];
    const delivered: Figure = isSale
      ? {key: keyOf(line, 'qtyDelivered'), figure: 'delivered', was: line.qtyDelivered}
      : counted;
    const isShort = (qty = '') => Number(qty) < Number(line.qtyOrdered);
    const rest: Figure = {
      key: keyOf(line, 'notWanted'),
      figure: 'rest',
      was: isShort(line.qtyDelivered) && !line.remainder?.followUpOrderId ? 'yes' : 'no',
      options: [
        {value: 'no', label: t('rest.follows')},
        {value: 'yes', label: t('rest.notWanted')},
      ],
      shownIf: typed => isShort(typed[delivered.key]),
    };
    return [
      ...new Set([counted, delivered]),
      rest,
      {key: keyOf(line, 'unitPrice'), figure: 'price', was: line.unitPrice},
    ];
  }

  return (
    <CorrectionSheet
      code={order.code}
      goods={order.lines.map(line => ({id: line.id, name: line.name, unit: line.unit, figures: figuresOf(line)}))}
      toTrial={(changed, reason, typed) => ({
        subject: 'order',
        id: order.id,
        correction: {
          reason,
          revision: order.revision,
          lines: order.lines.flatMap(line => correctionOf(line, changed, typed)),
        },
      })}
      onClose={onClose}
    />
  );
}
