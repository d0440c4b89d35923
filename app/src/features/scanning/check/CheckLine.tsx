import {abs, formatQty} from '@wdm/domain';
import type {ReactNode} from 'react';
import {RejectRemark} from '../../../components/order/RejectRemark';
import {Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {CountRow} from '../components/CountRow';
import {isAsExpected} from '../count/Tally';
import type {LineToCheck} from './linesToCheck';
import type {LineNote} from './receiptNotes';

interface CheckLineProps {
  line: LineToCheck;
  counted: bigint | null;
  note?: LineNote;
  highlighted?: boolean;
  action?: ReactNode;
  children?: ReactNode;
}

function Verdict({line, counted}: CheckLineProps) {
  const t = useStrings('scanning');
  const format = useFormat();
  const {expected} = line;
  if (line.shareOf && expected === 0n && !counted)
    return <Remark icon="update" tone="muted" text={t('line.allFollows')} />;
  if (counted === null) return <Remark icon="radio-button-unchecked" tone="muted" text={t('line.notCounted')} />;
  if (line.isExtra) return <Remark icon="add-circle" tone="warning" text={t('line.notOrdered')} />;
  if (isAsExpected(line, counted)) {
    return (
      <Remark icon="check-circle" tone="success" text={t(counted === expected ? 'line.matches' : 'line.weighed')} />
    );
  }
  const qty = format.qty(formatQty(abs(counted - expected)));
  if (counted < expected) return <Remark icon="arrow-circle-down" tone="warning" text={t('line.short', {qty})} />;
  return <Remark icon="arrow-circle-up" tone="danger" text={t('line.over', {qty})} />;
}

function NoteRemarks({
  note: {qtyRejected, rejectReason, unitPrice, expectRest},
  isShort,
}: {
  note: LineNote;
  isShort: boolean;
}) {
  const t = useStrings('scanning');
  const format = useFormat();
  return (
    <>
      {qtyRejected ? <RejectRemark qty={qtyRejected} reason={rejectReason} /> : null}
      {unitPrice ? <Remark icon="sell" tone="text" text={t('line.charged', {price: format.money(unitPrice)})} /> : null}
      {isShort && expectRest === false && <Remark icon="event-busy" tone="muted" text={t('line.restNotExpected')} />}
    </>
  );
}

/** A line's expected quantity against its count. */
export function CheckLine({line, counted, note, ...row}: CheckLineProps) {
  const t = useStrings('scanning');
  const format = useFormat();
  const terms = line.isExtra
    ? `${format.money(line.unitPrice)} / ${line.unit}`
    : t(line.shareOf ? 'line.share' : 'line.expected', {
        qty: format.qty(formatQty(line.expected), line.unit),
        ordered: line.shareOf && format.qty(line.shareOf),
      });
  const remarks = (
    <>
      <Verdict line={line} counted={counted} />
      {note && <NoteRemarks note={note} isShort={(counted ?? 0n) < line.expected} />}
    </>
  );
  return <CountRow {...row} line={line} terms={terms} remarks={remarks} counted={counted} />;
}
