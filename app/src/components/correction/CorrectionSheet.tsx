import {searchText, type CorrectionTrial} from '@wdm/domain';
import {useMemo, useState} from 'react';
import {useStrings} from '../../i18n';
import {useFormat} from '../../store/settings';
import {Sheet, toast} from '../common';
import {confirmLargeFigures, SearchField, useForm} from '../form';
import {ReasonField} from '../form/ReasonField';
import {Button, Text} from '../ui';
import {CorrectableRow} from './CorrectableRow';
import {Effect} from './Effect';
import {differences, schemaOf, type Correctable, type Typed} from './figures';
import {useSaveCorrection} from './useSaveCorrection';

interface CorrectionSheetProps {
  code: string;
  goods: Correctable[];
  toTrial: (changed: Partial<Typed>, reason: string, typed: Typed) => CorrectionTrial;
  onClose: () => void;
}

const PRESETS = ['mistyped', 'miscounted', 'agreed_price'] as const;
const SEARCH_FROM = 9;
const MOST_ROWS = 30;

/** Corrects any confirmed figure: what it should have been, why, and what that will do. */
export function CorrectionSheet({code, onClose, ...props}: CorrectionSheetProps) {
  const t = useStrings('corrections');
  const format = useFormat();
  // It corrects what the manager saw on opening it. If that has changed since, the server refuses.
  const [{goods, toTrial}] = useState(props);
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState(goods.length === 1 ? goods : []);
  const [isChoosing, setChoosing] = useState(goods.length > 1);
  const figures = useMemo(() => goods.flatMap(each => each.figures), [goods]);
  const schema = useMemo(() => schemaOf(figures), [figures]);
  const save = useSaveCorrection(onClose, () => toast.success(t('saved', {code})));

  const form = useForm({
    schema,
    initialValues: {...Object.fromEntries(figures.map(({key, was}) => [key, was])), reason: ''} as Typed,
    async onSubmit(typed) {
      const changed = differences(figures, typed);
      if (Object.keys(changed).length === 0) return toast.info(t('nothingChanged'));
      const quantities = goods.flatMap(({name, unit, figures: own}) =>
        own.flatMap(({key, expected}) => (changed[key] && expected ? {name, unit, expected, qty: changed[key]} : [])),
      );
      if (await confirmLargeFigures(quantities, format)) await save(toTrial(changed, typed.reason ?? '', typed));
    },
  });

  const readable = schema.safeParse({...form.values, reason: PRESETS[0]}).data;
  const changed = readable ? differences(figures, readable) : {};
  const trial = readable && Object.keys(changed).length > 0 ? toTrial(changed, PRESETS[0], readable) : null;
  const found = new Set(goods.filter(each => searchText(each.name).includes(searchText(search))).slice(0, MOST_ROWS));

  const presets = PRESETS.filter(preset => preset !== 'agreed_price' || figures.some(({figure}) => figure === 'price'));

  function open(chosen: Correctable) {
    setOpened([...opened, chosen]);
    setChoosing(false);
  }

  return (
    <Sheet
      title={t('title', {code})}
      dirty={form.dirty}
      onClose={onClose}
      footer={<Button large label={t('save')} busy={form.isSubmitting} onPress={form.submit} />}>
      <Text tone="muted">{t(isChoosing ? 'chooseLine' : 'hint')}</Text>
      {isChoosing && goods.length >= SEARCH_FROM && (
        <SearchField label={t('search')} value={search} onChange={setSearch} />
      )}
      {goods
        .filter(each => (isChoosing && found.has(each)) || opened.includes(each))
        .map(each => (
          <CorrectableRow
            key={each.id}
            goods={each}
            typed={form.values}
            field={form.field}
            onOpen={opened.includes(each) ? undefined : () => open(each)}
          />
        ))}
      {!isChoosing && opened.length < goods.length && (
        <Button variant="plain" icon="add" label={t('anotherLine')} onPress={() => setChoosing(true)} />
      )}
      {trial && <Effect trial={trial} />}
      {opened.length > 0 && (
        <ReasonField presets={presets} presetsLabel={t('usualReasons')} label={t('why')} {...form.field('reason')} />
      )}
    </Sheet>
  );
}
