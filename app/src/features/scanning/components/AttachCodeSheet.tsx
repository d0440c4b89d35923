import {barcodeInput, gtinReadings, searchText, type GoodsCode} from '@wdm/domain';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {PagedList, Sheet, toast} from '../../../components/common';
import {NumberField, SearchField, useForm} from '../../../components/form';
import {Button, Column, ListRow, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation, usePagedQuery} from '../../../services/queries';
import {space} from '../../../theme';
import {useDebounced} from '../../../utils/useDebounced';

interface Candidate {
  id: string;
  sku: string;
  name: string;
  unit: string;
}

interface AttachCodeSheetProps {
  code: GoodsCode;
  /** The products to choose from. Without them, the whole catalogue is searched. */
  among?: readonly Candidate[];
  onAttached?: (productId: string, packQty: string) => void;
  onClose: () => void;
}

export function AttachCodeSheet({code, among, onAttached, onClose}: AttachCodeSheetProps) {
  const t = useStrings('scanning');
  const [product, setProduct] = useState<Candidate | null>(null);
  // Of a GS1 label only the GTIN is kept: its lot and weight differ from box to box.
  const barcode = gtinReadings(code.text).length > 0 ? code.text : code.keys[0];
  const attach = useApiMutation('addBarcode');

  async function save({id, name}: Candidate, body: {code: string; packQty: string}) {
    await attach.mutateAsync({params: {id}, body});
    onClose();
    if (onAttached) onAttached(id, body.packQty);
    else toast.success(t('attach.done', {name}));
  }

  return (
    <Sheet fill={!product} title={t('attach.title')} onClose={onClose}>
      <Text size="small" tone="muted" numberOfLines={2} style={!product && styles.inset}>
        {t('attach.code', {code: barcode})}
      </Text>
      {product ? (
        <PackForm
          product={product}
          code={barcode}
          onSave={body => save(product, body)}
          onBack={() => setProduct(null)}
        />
      ) : (
        <ProductChoice among={among} onPick={setProduct} />
      )}
    </Sheet>
  );
}

function ProductChoice({among, onPick}: {among?: readonly Candidate[]; onPick: (product: Candidate) => void}) {
  const t = useStrings('common');
  const [search, setSearch] = useState('');
  const q = useDebounced(search);
  const catalogue = usePagedQuery('listProducts', {query: {q}}, {enabled: !among, keepPrevious: true});
  const matches = ({name, sku}: Candidate) => searchText(`${name} ${sku}`).includes(searchText(search));
  return (
    <>
      <SearchField value={search} onChange={setSearch} />
      <PagedList<Candidate>
        look="rows"
        source={among ? {items: among.filter(matches)} : catalogue}
        renderItem={product => <ListRow title={product.name} subtitle={product.sku} onPress={() => onPick(product)} />}
        empty={{icon: 'search-off', title: t('noMatches'), hint: t('noMatchesHint')}}
      />
    </>
  );
}

interface PackFormProps {
  product: Candidate;
  code: string;
  onSave: (body: {code: string; packQty: string}) => Promise<void>;
  onBack: () => void;
}

function PackForm({product, code, onSave, onBack}: PackFormProps) {
  const t = useStrings('scanning');
  const form = useForm({schema: barcodeInput, initialValues: {code, packQty: '1'}, onSubmit: onSave});
  return (
    <Column>
      <Text weight="bold">{product.name}</Text>
      <NumberField
        {...form.field('packQty')}
        label={t('attach.packQty')}
        hint={t('attach.packQtyHint')}
        error={form.errorOf('packQty') ?? form.errorOf('code')}
        suffix={product.unit}
        selectTextOnFocus
      />
      <Button large label={t('attach.save')} busy={form.isSubmitting} onPress={form.submit} />
      <Button variant="plain" label={t('attach.other')} onPress={onBack} />
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: {paddingHorizontal: space.lg},
});
