import type {StocktakeReview} from '@wdm/domain';
import {confirm, toast} from '../../../components/common';
import {confirmLargeFigures} from '../../../components/form';
import {Button, Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {useApiMutation} from '../../../services/queries';
import {useFormat} from '../../../store/settings';

export function ReviewActions({review, hasUnsent}: {review: StocktakeReview; hasUnsent: boolean}) {
  const t = useStrings('stocktakes');
  const format = useFormat();
  const navigation = useAppNavigation();
  const {id, revision, findings, doubtful, countedCount} = review;
  const posting = useApiMutation('postStocktake', {onSuccess: () => toast.success(t('wasPosted'))});

  async function post() {
    const figures = doubtful.map(line => ({...line, qty: line.qtyCounted ?? '0', expected: line.qtyExpected}));
    if (!(await confirmLargeFigures(figures, format))) return;
    const effects = [
      t('willChange', {count: findings.different}),
      findings.uncounted > 0 && t('willStay', {count: findings.uncounted}),
    ];
    const question = {title: t('postTitle'), message: effects.filter(Boolean).join(' '), confirmLabel: t('post')};
    if (await confirm(question)) posting.mutate({params: {id}, body: {revision}});
  }

  return (
    <Row align="stretch">
      <Button
        large
        grow
        variant="outline"
        label={t('keepCounting')}
        onPress={() => navigation.replace('Stocktake', {stocktakeId: id})}
      />
      <Button
        large
        grow
        label={t('post')}
        disabled={hasUnsent || countedCount === 0}
        busy={posting.isPending}
        onPress={post}
      />
    </Row>
  );
}
