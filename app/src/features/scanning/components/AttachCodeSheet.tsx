import {barcodeInput, parseQty, scaleKey, searchText, type CodeMatch, type GoodsCode} from '@wdm/domain';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {z} from 'zod';
import {PagedList, Sheet, toast} from '../../../components/common';
import {FieldError, SearchField, useForm} from '../../../components/form';
import {Button, Column, ListRow, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useApiMutation, usePagedQuery} from '../../../services/queries';
import {space} from '../../../theme';
import {useDebounced} from '../../../utils/useDebounced';
import {CodeKindFields, toCodeInput} from './CodeKindFields';

type NewCode = z.output<typeof barcodeInput>;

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
  onAttached?: (productId: string, match: CodeMatch) => void;
  onClose: () => void;
}

export function AttachCodeSheet({code, among, onAttached, onClose}: AttachCodeSheetProps) {
  const t = useStrings('scanning');
  const [product, setProduct] = useState<Candidate | null>(null);
  const attach = useApiMutation('addBarcode');

  async function save({id, name}: Candidate, body: NewCode) {
    await attach.mutateAsync({params: {id}, body});
    onClose();
    if (onAttached) onAttached(id, {packQty: parseQty(body.packQty), key: body.scale ? scaleKey(body.code) : code.key});
    else toast.success(t('attach.done', {name}));
  }

  return (
    <Sheet fill={!product} title={t('attach.title')} onClose={onClose}>
      <Text size="small" tone="muted" numberOfLines={2} style={!product && styles.inset}>
        {t('attach.code', {code: code.barcode})}
      </Text>
      {product ? (
        <PackForm
          product={product}
          code={code.barcode}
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
  onSave: (body: NewCode) => Promise<void>;
  onBack: () => void;
}

function PackForm({product, code, onSave, onBack}: PackFormProps) {
  const t = useStrings('scanning');
  // GS1 keeps the codes that start with 2 for use inside a business, as on a scale.
  const initialValues = {code, packQty: '1', scale: /^0?2/.test(code)};
  const form = useForm({
    schema: barcodeInput,
    initialValues,
    toInput: values => toCodeInput(values, product.unit),
    onSubmit: onSave,
  });
  return (
    <Column>
      <Text weight="bold">{product.name}</Text>
      <CodeKindFields code={code} unit={product.unit} packQty={form.field('packQty')} scale={form.field('scale')} />
      <FieldError error={form.errorOf('code')} />
      <Button large label={t('attach.save')} busy={form.isSubmitting} onPress={form.submit} />
      <Button variant="plain" label={t('attach.other')} onPress={onBack} />
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: {paddingHorizontal: space.lg},
});
