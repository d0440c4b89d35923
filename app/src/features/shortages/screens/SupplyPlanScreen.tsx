import {formatAmount, parseAmount, sum, type StockProposal, type SupplyPlan} from '@wdm/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {PagedList, Screen, toast} from '../../../components/common';
import {
  Button,
  Column,
  Icon,
  ListRow,
  Row,
  SectionHeading,
  Text,
  ValueRow,
  type ButtonProps,
} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiMutation, useApiQuery} from '../../../services/queries';
import {useFormat, useSettings} from '../../../store/settings';
import {space, themedStyles, TOUCH_TARGET} from '../../../theme';
import {ProposalRow} from '../components/ProposalRow';

interface PlanRow {
  id: string;
  isHeading?: boolean;
  content: ReactElement;
}

const only = (proposals: StockProposal[]) => ({body: {productIds: proposals.map(proposal => proposal.productId)}});

export function SupplyPlanScreen() {
  const t = useStrings('shortages');
  const ts = useStrings('stockReport');
  const format = useFormat();
  const styles = useStyles();
  const {currency} = useSettings();
  const navigation = useAppNavigation();
  const {data: plan, error, refetch} = useApiQuery('getSupplyPlan', {});
  const announce = (key: 'plan.bought' | 'plan.made') => ({
    onSuccess: ({drafts}: {drafts: unknown[]}) =>
      drafts.length > 0 ? toast.success(t(key, {count: drafts.length})) : toast.warning(t('plan.already')),
  });
  const buy = useApiMutation('draftPurchases', announce('plan.bought'));
  const make = useApiMutation('draftRuns', announce('plan.made'));
  const disabled = buy.isPending || make.isPending;

  function section(id: string, title: string, rows: PlanRow[], action?: ButtonProps | false): PlanRow[] {
    const content = (
      <Row style={styles.heading}>
        <Column grow>
          <SectionHeading title={title} count={rows.length} tone="text" />
        </Column>
        {action && <Button variant="plain" disabled={disabled} {...action} />}
      </Row>
    );
    return rows.length > 0 ? [{id, isHeading: true, content}, ...rows] : [];
  }

  const proposalRows = (proposals: StockProposal[], actionOf?: (proposal: StockProposal) => ButtonProps) =>
    proposals.map(proposal => ({
      id: proposal.productId,
      content: <ProposalRow proposal={proposal} action={actionOf?.(proposal)} />,
    }));

  function draftRow({id, code, partyName, lineCount, total}: SupplyPlan['drafts'][number]): PlanRow {
    const trailing = (
      <>
        <Text weight="medium">{format.money(total)}</Text>
        <Icon name="chevron-right" tone="muted" />
      </>
    );
    const open = () => navigation.navigate('Order', {orderId: id});
    const subtitle = t('plan.draft', {code, count: lineCount});
    return {id, content: <ListRow title={partyName} subtitle={subtitle} trailing={trailing} onPress={open} />};
  }

  const makeOne = (proposal: StockProposal): ButtonProps => ({
    label: ts('make'),
    'aria-label': ts('makeProduct', proposal),
    disabled,
    onPress: () => make.mutate(only([proposal])),
  });
  const buyByHand = ({productId, qty, name}: StockProposal): ButtonProps => ({
    label: ts('buy'),
    'aria-label': ts('buyProduct', {name}),
    onPress: () => navigation.navigate('OrderForm', {type: 'purchase', productId, qty}),
  });

  // Runs come before purchases, since the materials that they lack are then bought too.
  const rowsOf = ({drafts, toMake, toBuy, unpriced}: SupplyPlan) => [
    ...section('drafts', t('plan.drafts'), drafts.map(draftRow)),
    ...section(
      'make',
      t('plan.madeHere'),
      proposalRows(toMake, makeOne),
      toMake.length > 1 && {label: t('plan.makeAll'), onPress: () => make.mutate(only(toMake))},
    ),
    ...toBuy.flatMap(({supplierId, supplierName: name, lines}) =>
      section(
        supplierId,
        name,
        proposalRows(lines),
        toBuy.length > 1 && {
          label: t('plan.draftOne'),
          'aria-label': t('plan.draftFor', {name}),
          onPress: () => buy.mutate(only(lines)),
        },
      ),
    ),
    ...section('unpriced', t('plan.unpriced'), proposalRows(unpriced, buyByHand)),
  ];

  const purchases = plan?.toBuy ?? [];
  const total = formatAmount(sum(purchases.map(purchase => parseAmount(purchase.total, currency))), currency);
  const footer = purchases.length > 0 && (
    <>
      <ValueRow label={t('plan.total')} value={format.money(total)} />
      <Button
        large
        label={t('plan.buy', {count: purchases.length})}
        disabled={disabled}
        busy={buy.isPending}
        onPress={() => buy.mutate({body: {}})}
      />
    </>
  );
  return (
    <Screen title={t('plan.title')} subtitle={t('plan.subtitle')} footer={footer}>
      <PagedList
        look="flush"
        source={{items: plan && rowsOf(plan), error, refetch}}
        getItemType={row => (row.isHeading ? 'heading' : 'row')}
        renderItem={row => (row.isHeading ? row.content : <View style={styles.row}>{row.content}</View>)}
        empty={{icon: 'task-alt', title: t('plan.empty'), hint: t('plan.emptyHint')}}
      />
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  heading: {minHeight: TOUCH_TARGET, marginTop: space.sm, paddingLeft: space.lg, paddingRight: space.xs},
  row: {backgroundColor: colors.surface, paddingHorizontal: space.lg},
}));
