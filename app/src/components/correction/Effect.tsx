import {useQuery} from '@tanstack/react-query';
import type {CorrectionTrial} from '@wdm/domain';
import {Fragment} from 'react';
import {useStrings} from '../../i18n';
import {errorText} from '../../i18n/errorText';
import {apiQuery} from '../../services/queries';
import {useFormat} from '../../store/settings';
import {radius, space, themedStyles} from '../../theme';
import {useDebounced} from '../../utils/useDebounced';
import {Banner, Column, Text, ValueRow} from '../ui';

const STOCK_FIGURES = ['onHand', 'onShelf', 'remainder'] as const;

/** What saving would do, as the server works it out. */
export function Effect({trial}: {trial: CorrectionTrial}) {
  const t = useStrings('corrections');
  const format = useFormat();
  const styles = useStyles();
  const typed = JSON.stringify(trial);
  const enabled = useDebounced(typed) === typed;
  const {data, error} = useQuery({
    ...apiQuery('previewCorrection', {body: trial}),
    enabled,
    gcTime: 0,
    persister: undefined,
  });
  if (error) return <Banner kind="warning" text={errorText(error)} />;

  const products = (data?.products ?? [])
    .map(product => ({...product, moved: STOCK_FIGURES.filter(figure => product[figure].from !== product[figure].to)}))
    .filter(({moved}) => moved.length > 0);
  const debt = data?.debt?.from === data?.debt?.to ? null : data?.debt;
  return (
    <Column role="status" gap="xs" style={styles.box}>
      <Text weight="bold">{t('effect.title')}</Text>
      {products.map(product => (
        <Fragment key={product.productId}>
          <Text size="small" weight="medium">
            {product.name}
          </Text>
          {product.moved.map(figure => (
            <ValueRow
              key={figure}
              label={t(`effect.${figure}`)}
              value={`${format.qty(product[figure].from)} → ${format.qty(product[figure].to, product.unit)}`}
            />
          ))}
        </Fragment>
      ))}
      {debt && <ValueRow label={t('effect.debt')} value={`${format.money(debt.from)} → ${format.money(debt.to)}`} />}
      {products.length === 0 && !debt && (
        <Text size="small" tone="muted">
          {t(data ? 'effect.none' : 'effect.working')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  box: {padding: space.md, borderRadius: radius.control, backgroundColor: colors.bubble},
}));
