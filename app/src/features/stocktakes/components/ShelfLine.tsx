import {parseQty} from '@wdm/domain';
import {Remark, Touchable} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {CountRow} from '../../scanning/components/CountRow';
import type {Tally, TallyLine} from '../../scanning/count/Tally';
import {useTallyValue} from '../../scanning/count/useTallyValue';
import type {CountBook} from '../CountBook';

interface ShelfLineProps {
  line: TallyLine;
  tally: Tally;
  book: CountBook;
  highlighted: boolean;
  onPress: () => void;
}

/** A product in a stocktake. What is expected stays out of sight, so that the shelf is really counted. */
export function ShelfLine({line, tally, book, highlighted, onPress}: ShelfLineProps) {
  const t = useStrings('stocktakes');
  const {qty, byName} = useTallyValue(tally, () => book.standing(line.id)) ?? {};
  const remarks = qty ? (
    byName && <Remark icon="person" tone="muted" text={byName} />
  ) : (
    <Remark icon="radio-button-unchecked" tone="muted" text={t('finding.uncounted')} />
  );
  return (
    <Touchable onPress={onPress}>
      <CountRow
        line={line}
        terms={`${line.sku} · ${line.unit}`}
        remarks={remarks}
        counted={qty ? parseQty(qty) : null}
        highlighted={highlighted}
      />
    </Touchable>
  );
}
