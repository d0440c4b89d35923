import {useCallback, useEffect, useLayoutEffect, useRef, useState} from 'react';
import {markUnfinished, type TypingEnd} from '../ui/unfinishedTyping';
import {askQuantity, quantityProblem} from './askQuantity';
import {useTypedNumber} from './useTypedNumber';

interface QuantityOptions {
  name: string;
  value: string;
  onChange: (value: string) => void;
  /** The owner keeps the line at 0, so it can be given a 0 at once. */
  alwaysOpen?: boolean;
  wholeUnits?: boolean;
}

/**
 * Typing for an owner that only ever holds a valid quantity. Other text lasts only while the field is in use:
 * leaving it, scrolling it away or pressing anything turns the text into a 0 or into a question.
 */
export function useTypedQuantity({name, value, onChange, alwaysOpen, wholeUnits = false}: QuantityOptions) {
  const beforeTyping = useRef(value);
  // Typing that the owner has not been given. It lapses when the owner's value moves, as on a scan.
  const [holding, setHolding] = useState<{qty: string; over: string} | null>(null);
  const held = holding?.over === value ? holding.qty : null;
  if (holding && held === null) setHolding(null);

  function settle(qty: string) {
    latest.current.held = null;
    setHolding(null);
    onChange(qty);
  }

  const typing = useTypedNumber({
    value: held ?? value,
    onChange: qty => {
      // A lone 0 waits until the field is left: it may be the start of 0.5, and the owner may drop the line.
      if (!quantityProblem(qty, wholeUnits) && (alwaysOpen || qty !== '0')) return settle(qty);
      // On the way to an unclear 1,500 the owner was given 1.5, which nobody meant.
      setHolding({qty, over: beforeTyping.current});
      if (value !== beforeTyping.current) onChange(beforeTyping.current);
    },
  });

  const drawn = {name, value, held, wholeUnits, text: typing.text, settle};
  const latest = useRef(drawn);
  useLayoutEffect(() => {
    latest.current = drawn;
  });

  const finish = useCallback((): TypingEnd => {
    const {held: read, ...field} = latest.current;
    if (read === null) return undefined;
    if (read === '' || read === '0') {
      field.settle('0');
      return 'settled';
    }
    latest.current.held = null;
    setHolding(null);
    askQuantity({name: field.name, text: field.text, read, kept: field.value, wholeUnits: field.wholeUnits}).then(
      qty => qty && latest.current.settle(qty),
    );
    return 'asking';
  }, []);

  const isHolding = held !== null;
  useLayoutEffect(() => (isHolding ? markUnfinished(finish) : undefined), [isHolding, finish]);
  useEffect(() => () => void finish(), [finish]);

  return {
    text: typing.text,
    isHolding,
    isAmbiguous: typing.readings.length > 0,
    problem: held ? quantityProblem(held, wholeUnits) : undefined,
    type: typing.type,
    set(qty: string) {
      beforeTyping.current = qty;
      settle(qty);
    },
    enter() {
      beforeTyping.current = value;
    },
    leave: (latestText?: string) => typing.takeScan(latestText) || finish(),
  };
}
