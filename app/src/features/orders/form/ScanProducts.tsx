import {DomainError} from '@wdm/domain';
import {useState, type ComponentProps} from 'react';
import {Banner, Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {callApi} from '../../../services/api';
import {useFormat} from '../../../store/settings';
import {ScanSheet} from '../../scanning/components/ScanSheet';
import {withMore} from './formValues';
import {productsFor, toLineProduct} from './loadValues';
import type {OrderFormState} from './useOrderForm';

async function findGoods(code: string, partyId: string) {
  const found = await callApi('scan', {body: {code}});
  if (found.kind !== 'product') return null;
  const product = (await productsFor(partyId, [found.productId])).get(found.productId);
  if (!product) throw new DomainError('product_unavailable', {product: found.name});
  return {product: toLineProduct(product), qty: found.qty};
}

export function ScanProducts({state: {form, changeLines}, onClose}: {state: OrderFormState; onClose: () => void}) {
  const t = useStrings('orderForm');
  const tc = useStrings('common');
  const format = useFormat();
  const [lastScan, setLastScan] = useState<ComponentProps<typeof Banner> | null>(null);

  function refuse(text: string) {
    setLastScan({kind: 'danger', text});
    return false;
  }

  async function add(code: string) {
    try {
      const goods = await findGoods(code, form.values.partyId);
      if (!goods) return refuse(t('notAProduct'));
      const {product, qty} = goods;
      if (qty === null) return refuse(t('unusableLabel', {name: product.name}));
      changeLines(lines => withMore(lines, product, qty));
      setLastScan({kind: 'success', text: t('scanned', {qty: format.qty(qty), name: product.name})});
      return true;
    } catch (error) {
      return refuse(errorText(error));
    }
  }

  const footer = (
    <>
      {lastScan && <Banner {...lastScan} />}
      <Button large label={tc('done')} onPress={onClose} />
    </>
  );
  return <ScanSheet onCode={add} onClose={onClose} footer={footer} />;
}
