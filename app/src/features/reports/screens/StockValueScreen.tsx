import {addDays, dayField, type Day, type StockValueRow} from '@wdm/domain';
import {useState} from 'react';
import {Screen} from '../../../components/common';
import {DateField} from '../../../components/form';
import {Column} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation, useParams, useSetParams} from '../../../navigation/routes';
import {useApiQuery, usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {useIsDesk} from '../../../theme';
import {Band} from '../components/Band';
import {ExportButton} from '../components/ExportButton';
import {CostList, useCostText} from '../costs/CostList';
import {Headline, type HeadlineProps} from '../costs/Headline';

const DAYS_OF_MOVEMENTS = 30;

function ValueOnDay({day, onlyLeftOut}: {day: Day} & Pick<HeadlineProps, 'onlyLeftOut'>) {
  const t = useStrings('costs');
  const format = useFormat();
  const setParams = useSetParams();
  const [typed, setTyped] = useState(day);
  const {stockValue, uncostedProducts = 0} = useApiQuery('reportStockValue', {query: {day, limit: 1}}).data ?? {};

  function choose(next: Day) {
    setTyped(next);
    // A browser reports the day after every key.
    if (dayField.safeParse(next).success) setParams({day: next});
  }

  return (
    <Column gap="md">
      <Band>
        <DateField label={t('endOfDay')} value={typed} max={format.today()} onChange={choose} />
        <Headline
          value={stockValue && format.money(stockValue)}
          aside={format.date(day)}
          leftOut={uncostedProducts > 0 && t('uncostedProducts', {count: uncostedProducts})}
          onlyLeftOut={onlyLeftOut}
          how={t('how.stockValue')}
        />
      </Band>
    </Column>
  );
}

export function StockValueScreen() {
  const t = useStrings('costs');
  const format = useFormat();
  const {money, unitCost} = useCostText();
  const navigation = useAppNavigation();
  const {day} = useParams<'StockValue'>();
  const [uncosted, setUncosted] = useState(false);
  return (
    <Screen
      wide={useIsDesk()}
      title={t('stockValue')}
      headerRight={<ExportButton query={{table: 'stockValue', from: day, to: day}} />}>
      <CostList<StockValueRow>
        label={t('stockValue')}
        source={usePagedQuery('reportStockValue', {query: {day, uncosted: `${uncosted}`}})}
        header={<ValueOnDay day={day} onlyLeftOut={{value: uncosted, onChange: setUncosted}} />}
        empty={{icon: 'inventory-2', title: t(uncosted ? 'noneLeftOut' : 'noStock')}}
        nameTitle={t('product')}
        facts={[{title: useStrings('products')('sku'), width: 130, givesWay: 1, cell: row => row.sku}]}
        amounts={[
          {title: t('quantity'), text: row => format.qty(row.qty, row.unit)},
          {title: t('unitCost'), text: row => unitCost(row.unitCost)},
          {title: t('value'), text: row => money(row.value)},
        ]}
        // A product with no cost opens where it can be given one.
        onOpen={({id: productId, value}) =>
          value === null
            ? navigation.push('ProductForm', {productId})
            : navigation.push('StockMovements', {productId, from: addDays(day, 1 - DAYS_OF_MOVEMENTS), to: day})
        }
      />
    </Screen>
  );
}
