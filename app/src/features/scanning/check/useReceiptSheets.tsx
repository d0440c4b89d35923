import {parseQty, type Order} from '@wdm/domain';
import {useState} from 'react';
import {toast} from '../../../components/common';
import {PickerSheet} from '../../../components/form';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {callApi} from '../../../services/api';
import {usePagedQuery} from '../../../services/queries';
import {useSearch} from '../../records/useSearch';
import {extraLine, type LineToCheck} from './linesToCheck';
import {ReceiptLineSheet} from './ReceiptLineSheet';
import type {Extra, LineNote} from './receiptNotes';
import type {CheckDraft} from './useCheckDraft';

interface Editing {
  line: LineToCheck;
  accepted: bigint;
  extra?: Extra;
}

/** The sheets in which a receipt says more than its counts: a line's details, and goods that were not ordered. */
export function useReceiptSheets(order: Order, {tally, notes, setNotes}: CheckDraft) {
  const [open, setOpen] = useState<Editing | 'picker' | null>(null);
  const close = () => setOpen(null);

  function edit(line: LineToCheck) {
    const extra = notes.extras.find(other => extraLine(other).id === line.id);
    setOpen({line, extra, accepted: tally.countOf(line.id) ?? line.expected});
  }

  async function addProduct(productId: string, qty: string | null = null) {
    const [line] = tally.linesOf(productId);
    if (line) return edit(line);
    try {
      const found = await callApi('getUnorderedProduct', {params: {id: order.id, productId}});
      const extra = {...found, unitPrice: found.unitPrice ?? ''};
      setOpen({line: extraLine(extra), extra, accepted: parseQty(qty ?? '1')});
    } catch (error) {
      toast.error(errorText(error));
    }
  }

  function save({line, extra}: Editing, accepted: bigint, {unitPrice, ...note}: LineNote) {
    tally.set([[line.id, accepted]]);
    close();
    if (!extra) return setNotes({...notes, lines: {...notes.lines, [line.id]: {...note, unitPrice}}});
    const others = notes.extras.filter(other => other !== extra);
    const kept = accepted > 0n || note.qtyRejected ? [{...extra, unitPrice: unitPrice ?? extra.unitPrice}] : [];
    setNotes({lines: {...notes.lines, [line.id]: note}, extras: [...others, ...kept]});
  }

  const sheet =
    open === 'picker' ? (
      <ProductPicker onPick={addProduct} onClose={close} />
    ) : (
      open && (
        <ReceiptLineSheet
          {...open}
          note={notes.lines[open.line.id]}
          onSave={(accepted, note) => save(open, accepted, note)}
          onRemove={open.extra && notes.extras.includes(open.extra) ? () => save(open, 0n, {}) : undefined}
          onClose={close}
        />
      )
    );
  return {sheet, edit, addProduct, pickProduct: () => setOpen('picker')};
}

function ProductPicker({onPick, onClose}: {onPick: (productId: string) => void; onClose: () => void}) {
  const t = useStrings('scanning');
  const search = useSearch();
  return (
    <PickerSheet
      title={t('receipt.addProduct')}
      source={usePagedQuery('listProducts', {query: {q: search.q}}, {keepPrevious: true})}
      search={search.field}
      describe={product => ({title: product.name, subtitle: product.sku})}
      empty={{icon: 'inventory-2', title: t('check.noLines')}}
      onPick={product => onPick(product.id)}
      onClose={onClose}
    />
  );
}
