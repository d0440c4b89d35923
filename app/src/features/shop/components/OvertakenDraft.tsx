import type {Order} from '@wdm/domain';
import {Banner, Button, Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {showOrder} from '../../../navigation/routes';
import {changeCart} from '../../../store/cart';

/** Stands in for "Place order", so that a second order is only ever placed on purpose. */
export function OvertakenDraft({order: {id, code, status, revision}}: {order: Order}) {
  const t = useStrings('shop');
  const isDraft = status === 'draft';
  const fate = status === 'draft' || status === 'cancelled' ? status : 'placed';
  return (
    <>
      <Banner kind="warning" text={t(`overtaken.${fate}`, {code})} />
      <Row align="stretch">
        <Button
          grow
          variant="outline"
          label={t(isDraft ? 'overtaken.keepMine' : 'overtaken.keepAsNew')}
          onPress={() => changeCart({draft: isDraft ? {id, code, revision} : null})}
        />
        <Button grow label={t('overtaken.show', {code})} onPress={() => showOrder(id, 'customer')} />
      </Row>
    </>
  );
}
