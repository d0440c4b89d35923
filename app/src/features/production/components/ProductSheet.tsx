import {useState} from 'react';
import {PickerSheet} from '../../../components/form';
import {useStrings} from '../../../i18n';
import {usePagedQuery} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {useDebounced} from '../../../utils/useDebounced';
import {named, type NamedProduct} from '../materialLines';

interface ProductSheetProps {
  title: string;
  /** The ids of products that cannot be chosen. */
  except?: (string | undefined)[];
  onPick: (product: NamedProduct) => void;
  onClose: () => void;
}

export function ProductSheet({title, except = [], onPick, onClose}: ProductSheetProps) {
  const t = useStrings('production');
  const format = useFormat();
  const [search, setSearch] = useState('');
  const products = usePagedQuery('listProducts', {query: {q: useDebounced(search)}}, {keepPrevious: true});
  return (
    <PickerSheet
      title={title}
      source={{...products, items: products.items?.filter(({id}) => !except.includes(id))}}
      search={{value: search, onChange: setSearch}}
      describe={({name, sku, stockOnHand, unit}) => ({
        title: name,
        subtitle: sku,
        value: format.qty(stockOnHand, unit),
      })}
      onPick={product => {
        onClose();
        onPick(named({...product, productId: product.id}));
      }}
      onClose={onClose}
      empty={{icon: 'inventory-2', title: t('noProducts'), hint: t('noProductsHint')}}
    />
  );
}
