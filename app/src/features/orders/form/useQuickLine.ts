import type {PartyProduct} from '@wdm/domain';
import {useEffect, useRef, useState} from 'react';
import {quantityProblem} from '../../../components/form/askQuantity';
import {useStrings} from '../../../i18n';
import {errorText, fieldErrorText} from '../../../i18n/errorText';
import {callApi} from '../../../services/api';
import {useApiQuery} from '../../../services/queries';
import {useDebounced} from '../../../utils/useDebounced';
import {lineOf, newLine, withLine, type FormLine} from './formValues';
import {toLineProduct} from './loadValues';
import type {OrderFormState} from './useOrderForm';

const SUGGEST_AFTER_MS = 120;

type Found = {product: PartyProduct; problem?: undefined} | {product?: undefined; problem: string};

interface Entry {
  text: string;
  qty: string;
  highlighted: number;
  lookUp?: Promise<Found>;
  found?: Found;
}

const EMPTY: Entry = {text: '', qty: '', highlighted: 0};

/** A line by keyboard. Typing never waits for the server: a line joins the order once its product is known. */
export function useQuickLine({form, guide, changeLines, hasUnaddedLine}: OrderFormState) {
  const t = useStrings('orderForm');
  const [entry, setEntry] = useState(EMPTY);
  const [notAdded, setNotAdded] = useState<string[]>([]);
  const [linesWaiting, setLinesWaiting] = useState(0);
  const earlierLines = useRef<Promise<unknown>>(Promise.resolve());

  const params = {id: form.values.partyId};
  const text = entry.text.trim();
  const q = useDebounced(text, SUGGEST_AFTER_MS);
  const isSearching = text !== '' && !entry.lookUp;
  const query = useApiQuery(
    'suggestProducts',
    {params, query: {q}},
    {enabled: isSearching && q !== '', keepPrevious: true},
  );
  const suggestions = (isSearching && q !== '' && query.data?.products) || [];
  const areCurrent = q === text && !query.isPlaceholderData;

  useEffect(() => {
    hasUnaddedLine.current = text !== '' || linesWaiting > 0;
    return () => {
      hasUnaddedLine.current = false;
    };
  }, [hasUnaddedLine, text, linesWaiting]);

  const proposedQty = ({id}: PartyProduct, lines: FormLine[]) =>
    lineOf(lines, id)?.qty ?? guide?.usual.find(usual => usual.id === id)?.lastQty ?? '1';

  async function find(): Promise<Found> {
    try {
      const [product] = (await callApi('suggestProducts', {params, query: {q: text}})).products;
      return product ? {product} : {problem: t('quick.noMatch')};
    } catch (error) {
      return {problem: errorText(error)};
    }
  }

  function choose(product = areCurrent ? suggestions[entry.highlighted] : undefined): Promise<Found> {
    if (entry.lookUp && !entry.found?.problem) return entry.lookUp;
    const lookUp = product ? Promise.resolve({product}) : find();
    setEntry(now => ({...now, lookUp, found: undefined}));
    lookUp.then(found =>
      setEntry(now => (now.lookUp === lookUp ? {...now, found, text: found.product?.name ?? now.text} : now)),
    );
    return lookUp;
  }

  function addWhenFound({product, problem}: Found, qty: string) {
    setLinesWaiting(count => count - 1);
    const qtyProblem = product && qty && quantityProblem(qty, product.wholeUnits);
    if (!product || qtyProblem) {
      const why = qtyProblem ? fieldErrorText(qtyProblem) : problem;
      return setNotAdded(all => [...all, t('quick.notAdded', {text: product?.name ?? text, why})]);
    }
    changeLines(lines => {
      const line = lineOf(lines, product.id) ?? newLine(toLineProduct(product), '0');
      return withLine(lines, {...line, qty: qty || proposedQty(product, lines)});
    });
  }

  const product = entry.found?.product;
  const qtyProblem = entry.qty ? quantityProblem(entry.qty, product?.wholeUnits) : undefined;

  /** False while the quantity is unclear. */
  function add(): boolean {
    if (qtyProblem) return false;
    if (text === '' || entry.found?.problem) return true;
    const lookUp = choose();
    setLinesWaiting(count => count + 1);
    earlierLines.current = earlierLines.current.then(async () => addWhenFound(await lookUp, entry.qty));
    setEntry(EMPTY);
    return true;
  }

  return {
    ...entry,
    product,
    suggestions,
    qtyProblem,
    proposedQty: product && proposedQty(product, form.values.lines),
    notAdded,
    choose,
    add,
    type: (typed: string) => setEntry(({qty}) => ({...EMPTY, qty, text: typed})),
    setQty: (qty: string) => setEntry(now => ({...now, qty})),
    move: (by: number) =>
      setEntry(now => ({...now, highlighted: Math.max(0, Math.min(suggestions.length - 1, now.highlighted + by))})),
    clear: () => setEntry(EMPTY),
    forgetNotAdded: () => setNotAdded([]),
  };
}
