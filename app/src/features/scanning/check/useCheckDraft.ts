import type {CountedProduct, Order} from '@wdm/domain';
import {useEffect, useMemo, useState} from 'react';
import {useUser} from '../../../store/session';
import {forgetSavedCounts, openSavedCounts, warnNotKept, type SavedCounts} from '../count/savedCounts';
import {Tally} from '../count/Tally';
import {linesToCheck, type LineToCheck} from './linesToCheck';
import {NO_NOTES, storedNotes, type ReceiptNotes} from './receiptNotes';

export interface CheckDraft {
  tally: Tally<LineToCheck>;
  notes: ReceiptNotes;
  setNotes: (notes: ReceiptNotes) => void;
}

export const forgetCheckDraft = (userId: string, orderId: string) =>
  Promise.all([forgetSavedCounts(userId, orderId), storedNotes(userId, orderId).remove()]);

/** The order's check, picked up where it was left. Null until the device has been read. */
export function useCheckDraft(order: Order, products: readonly CountedProduct[] | undefined): CheckDraft | null {
  // Lines also carry live stock figures. Only a change to what is counted may interrupt a count.
  const terms = useMemo(
    () =>
      linesToCheck(order.lines)
        .map(({id, expected, unitPrice}) => [id, expected, unitPrice])
        .join(),
    [order.lines],
  );
  const [counted, setCounted] = useState({terms, lines: order.lines});
  if (counted.terms !== terms) setCounted({terms, lines: order.lines});

  const userId = useUser().id;
  const [saved, setSaved] = useState<SavedCounts | null>(null);
  const [notes, showNotes] = useState(NO_NOTES);
  useEffect(() => {
    Promise.all([openSavedCounts(userId, order.id), storedNotes(userId, order.id).read()]).then(([counts, stored]) => {
      showNotes(stored ?? NO_NOTES);
      setSaved(counts);
    }, warnNotKept);
  }, [userId, order.id]);

  // When the order is amended meanwhile, the lines that remain keep their counts.
  const tally = useMemo(() => {
    const lines = linesToCheck(counted.lines, products, notes.extras);
    return saved && new Tally(lines, saved.all(), changes => saved.save(changes).catch(warnNotKept));
  }, [saved, counted.lines, products, notes.extras]);

  function setNotes(next: ReceiptNotes) {
    showNotes(next);
    storedNotes(userId, order.id).write(next).catch(warnNotKept);
  }
  return tally && {tally, notes, setNotes};
}
