import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {Loaded, PagedList, Screen} from '../../../components/common';
import {Button, IconButton, Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams, useSetParams} from '../../../navigation/routes';
import {useApiQuery, usePagedQuery} from '../../../services/queries';
import {refreshQueries} from '../../../services/queryClient';
import {KeyboardScans} from '../../scanning/components/KeyboardScans';
import {ScanSheet} from '../../scanning/components/ScanSheet';
import {useCodeOpener} from '../../scanning/useCodeOpener';
import {MovementRow} from '../components/MovementRow';
import {AdjustmentSheet, ShelfCountSheet} from '../components/StockSheets';
import {StockSummary} from '../components/StockSummary';

export function ProductScreen() {
  const t = useStrings('stock');
  const navigation = useAppNavigation();
  const {productId} = useParams<'Product'>();
  const query = useApiQuery('getProduct', {params: {id: productId}});
  const movements = usePagedQuery('listStockMovements', {query: {productId}});
  const [sheet, setSheet] = useState<'count' | 'adjust' | 'scan' | null>(null);
  const close = () => setSheet(null);
  const edit = () => navigation.navigate('ProductForm', {productId});
  const setParams = useSetParams();
  const {open} = useCodeOpener(next => setParams({productId: next}));
  const isListening = useIsFocused() && sheet === null;

  const actions = (
    <Row>
      <IconButton
        icon="qr-code-scanner"
        tone="actionText"
        label={t('product.scanNext')}
        onPress={() => setSheet('scan')}
      />
      <Button large grow variant="outline" label={t('product.adjust')} onPress={() => setSheet('adjust')} />
      <Button large grow label={t('product.countShelf')} onPress={() => setSheet('count')} />
    </Row>
  );
  return (
    <Screen
      title={query.data?.name ?? t('product.title')}
      subtitle={query.data && `${query.data.sku} · ${query.data.categoryName}`}
      headerRight={query.data && <IconButton icon="edit" label={t('product.edit')} onPress={edit} />}
      footer={query.data && actions}>
      {isListening && <KeyboardScans onCode={open} />}
      <ScanSheet
        visible={sheet === 'scan'}
        onClose={close}
        onCode={code => {
          close();
          open(code);
          return null;
        }}
      />
      <Loaded query={query}>
        {product => (
          <>
            <PagedList
              look="rows"
              source={{...movements, refetch: refreshQueries}}
              header={<StockSummary product={product} />}
              renderItem={movement => <MovementRow movement={movement} />}
              empty={{icon: 'swap-vert', title: t('product.noMovements'), hint: t('product.noMovementsHint')}}
            />
            {sheet === 'count' && <ShelfCountSheet product={product} onClose={close} />}
            {sheet === 'adjust' && <AdjustmentSheet product={product} onClose={close} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
