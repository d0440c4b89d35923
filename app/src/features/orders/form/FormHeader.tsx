import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Column, Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {space} from '../../../theme';
import {LowStockOffer} from './LowStockOffer';
import {PartyField} from './PartyField';
import {ProductPicker} from './ProductPicker';
import {ScanProducts} from './ScanProducts';
import type {OrderFormState} from './useOrderForm';

/** Who the order is for, and the ways to add lines. */
export function FormHeader({state}: {state: OrderFormState}) {
  const t = useStrings('orderForm');
  const [adding, setAdding] = useState<'search' | 'scan' | null>(null);
  const close = () => setAdding(null);
  return (
    <Column style={styles.header}>
      <PartyField state={state} />
      {state.form.values.partyId ? (
        <Row align="stretch">
          <Button grow variant="outline" icon="search" label={t('addProducts')} onPress={() => setAdding('search')} />
          <Button grow variant="outline" icon="qr-code-scanner" label={t('scan')} onPress={() => setAdding('scan')} />
        </Row>
      ) : null}
      {state.type === 'purchase' && <LowStockOffer state={state} />}
      {adding === 'search' && <ProductPicker state={state} onClose={close} />}
      {adding === 'scan' && <ScanProducts state={state} onClose={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {padding: space.lg},
});
