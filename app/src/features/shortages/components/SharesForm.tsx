import type {Shortage} from '@wdm/domain';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ActionSheet, PagedList, Screen, toast, type SheetAction} from '../../../components/common';
import {FieldError, useLeaveGuard} from '../../../components/form';
import {Button, Chips, Column, IconButton, Text, ValueRow} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {errorText} from '../../../i18n/errorText';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiMutation} from '../../../services/queries';
import {useFormat} from '../../../store/settings';
import {space} from '../../../theme';
import {useShareDraft, WAYS_TO_SHARE} from '../useShareDraft';
import {shortBy, useShortageText} from '../useShortageText';
import {ShareRow} from './ShareRow';
import {ShortageFigures} from './ShortageFigures';

export function SharesForm({shortage}: {shortage: Shortage}) {
  const t = useStrings('shortages');
  const ts = useStrings('stockReport');
  const format = useFormat();
  const text = useShortageText();
  const navigation = useAppNavigation();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const draft = useShareDraft(shortage, format.today());
  const release = useLeaveGuard(draft.isEdited);
  const {productId, name, unit, lines} = shortage;
  const isShort = shortBy(shortage) > 0n;

  const fix = useApiMutation('fixShares', {
    onSuccess: (_, {body}) => {
      toast.success(t(body.shares.length > 0 ? 'sharing.saved' : 'sharing.cleared'));
      release();
      if (navigation.isFocused()) navigation.goBack();
    },
    onError: error => {
      if (error.code === 'edit_conflict') draft.reset();
      toast.error(errorText(error));
    },
  });
  const save = (shares = draft.body.shares) => fix.mutate({params: {productId}, body: {...draft.body, shares}});

  const menu: SheetAction[] = [
    {
      label: ts('buy'),
      icon: 'add-shopping-cart',
      onPress: () => navigation.navigate('OrderForm', {type: 'purchase', productId}),
    },
    {
      label: ts('make'),
      icon: 'precision-manufacturing',
      onPress: () => navigation.navigate('ProductionForm', {productId}),
    },
    {label: t('sharing.openProduct'), icon: 'inventory-2', onPress: () => navigation.navigate('Product', {productId})},
  ];
  if (lines.some(line => line.fixed !== null))
    menu.push({label: t('sharing.clear'), icon: 'restart-alt', onPress: () => save([])});

  const header = (
    <Column gap="sm" style={styles.header}>
      <ShortageFigures shortage={shortage} />
      {shortage.neededBy !== null && lines.length > 1 && (
        <Chips
          wrap
          label={t('sharing.how')}
          options={WAYS_TO_SHARE.map(value => ({value, label: t(`sharing.${value}`)}))}
          value={draft.way}
          onChange={draft.choose}
        />
      )}
    </Column>
  );
  const footer = lines.length > 0 && (
    <>
      <ValueRow
        label={t('sharing.total')}
        value={t('sharing.outOf', {shared: text.qty(draft.shared), supply: format.qty(shortage.supply)})}
        tone={draft.over > 0n ? 'danger' : 'text'}
      />
      <FieldError error={draft.over > 0n ? t('sharing.over', {qty: text.qty(draft.over)}) : undefined} />
      <Button large label={t('sharing.save')} disabled={!draft.isValid} busy={fix.isPending} onPress={save} />
    </>
  );
  return (
    <Screen
      title={name}
      subtitle={isShort ? t('shortBy', {qty: text.qty(shortBy(shortage), unit)}) : t('enough')}
      headerRight={<IconButton icon="more-vert" label={t('sharing.more')} onPress={() => setMenuOpen(true)} />}
      footer={footer}>
      <PagedList
        look="flush"
        source={{items: draft.rows}}
        header={header}
        footer={
          lines.length > 0 ? (
            <Text size="small" tone="muted" style={styles.header}>
              {t('sharing.told')}
            </Text>
          ) : null
        }
        renderItem={row => (
          <ShareRow row={row} wholeUnits={shortage.wholeUnits} onChange={qty => draft.set(row.id, qty)} />
        )}
        empty={{icon: 'task-alt', title: t('sharing.nobody'), hint: t('sharing.nobodyHint')}}
      />
      {isMenuOpen && <ActionSheet title={name} actions={menu} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm},
});
