import {useIsFocused} from '@react-navigation/native';
import {parseQty, type CountingSheet, type Stocktake} from '@wdm/domain';
import {useEffect, useEffectEvent, useMemo} from 'react';
import {useStore} from 'zustand';
import {Banner, Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams, useSetParams} from '../../../navigation/routes';
import {useOnline} from '../../../store/connection';
import {useFormat} from '../../../store/settings';
import {CountedLines} from '../../scanning/components/CountedLines';
import {CountingScreen} from '../../scanning/components/CountingScreen';
import {Tally, type TallyLine} from '../../scanning/count/Tally';
import type {CodeReading} from '../../scanning/count/useCodeReading';
import {useCounting} from '../../scanning/count/useCounting';
import type {CountBook} from '../CountBook';
import {scopeText} from '../scopeText';
import type {SharedCounts} from '../useSharedCounts';
import {ShelfLine} from './ShelfLine';

interface OpenStocktakeProps extends CountingSheet {
  stocktake: Stocktake;
  shared: SharedCounts;
  onReloadCodes: CodeReading['onReloadCodes'];
}

/** A scan adds only to the counter's own count. It replaces another person's, who most likely saw the same goods. */
const ownCounts = (book: CountBook, productIds: readonly string[]) =>
  productIds.map(id => {
    const count = book.standing(id);
    return [id, count?.qty && !count.byName ? parseQty(count.qty) : null] as const;
  });

function useTally(products: CountingSheet['products'], {book, state, save}: SharedCounts): Tally {
  const tally = useMemo(() => {
    const lines = products.map(product => ({...product, productId: product.id, expected: null, tolerance: 0n}));
    const productIds = products.map(product => product.id);
    return new Tally(lines, ownCounts(book, productIds), save);
  }, [products, book, save]);
  useEffect(
    () =>
      state.subscribe(
        ({changedIds}, before) => changedIds !== before.changedIds && tally.restore(ownCounts(book, changedIds)),
      ),
    [tally, book, state],
  );
  return tally;
}

export function OpenStocktake({stocktake, products, codes, shared, onReloadCodes}: OpenStocktakeProps) {
  const t = useStrings('stocktakes');
  const format = useFormat();
  const navigation = useAppNavigation();
  const setParams = useSetParams();
  const {stocktakeId, productId: askedFor} = useParams<'Stocktake'>();
  const {book} = shared;
  const tally = useTally(products, shared);
  const isCounted = (line: TallyLine) => book.standing(line.id) !== undefined;

  const counting = useCounting(tally, {
    typeAfterScan: true,
    warningFor(line) {
      const {qty, byName} = book.standing(line.id) ?? {};
      if (!qty || (!byName && tally.current === line)) return undefined;
      return t(byName ? 'replaces' : 'addsTo', {name: byName, qty: format.qty(qty, line.unit)});
    },
  });

  /** On along the shelves, and then round to what was skipped. */
  function next() {
    const place = tally.current ? tally.lines.indexOf(tally.current) : -1;
    const onward = [...tally.lines.slice(place + 1), ...tally.lines.slice(0, Math.max(0, place))];
    counting.typeCountOf(onward.find(line => !isCounted(line)) ?? null);
  }

  const recount = useEffectEvent((productId: string) => {
    counting.typeCountOf(tally.linesOf(productId)[0] ?? null);
    setParams({productId: undefined});
  });
  useEffect(() => void (askedFor && recount(askedFor)), [askedFor]);

  const isClosed = useStore(shared.state, state => state.isClosed);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isClosed && isFocused) navigation.replace('StocktakeReview', {stocktakeId});
  }, [isClosed, isFocused, navigation, stocktakeId]);

  return (
    <CountingScreen
      title={t('title')}
      subtitle={scopeText(stocktake, t)}
      counting={counting}
      reading={{
        codes,
        onReloadCodes,
        foreignGoods: product => ({text: product ? t('notInItNamed', {name: product.name}) : t('notInIt')}),
        onOrder: orderId => navigation.navigate('OrderCheck', {orderId}),
      }}
      paused={isClosed}
      banner={<Unsent shared={shared} />}
      actions={
        <Button
          large
          grow
          icon="fact-check"
          label={t('review')}
          onPress={() => navigation.replace('StocktakeReview', {stocktakeId})}
        />
      }
      onNext={next}>
      <CountedLines
        tally={tally}
        progress={{
          done: () => book.countedCount,
          isDone: isCounted,
          text: counted => t('progress', {counted, total: products.length}),
          sortLabel: t('uncountedFirst'),
        }}
        renderLine={(line, isCurrent) => (
          <ShelfLine
            line={line}
            tally={tally}
            book={book}
            highlighted={isCurrent}
            onPress={() => counting.typeCountOf(line)}
          />
        )}
      />
    </CountingScreen>
  );
}

function Unsent({shared}: {shared: SharedCounts}) {
  const t = useStrings('stocktakes');
  const count = useStore(shared.state, state => state.unsent);
  return !useOnline() && count > 0 && <Banner flush kind="info" icon="cloud-upload" text={t('unsent', {count})} />;
}
