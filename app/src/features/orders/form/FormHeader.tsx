import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Column, Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {space, useIsDesk} from '../../../theme';
import {OpenRemainders} from './CustomerStanding';
import {PartyField} from './PartyField';
import {ProductPicker} from './ProductPicker';
import {QuickLine} from './QuickLine';
import {ScanProducts} from './ScanProducts';
import type {OrderFormState} from './useOrderForm';

/** Who the order is for, and the ways to add lines. */
export function FormHeader({state}: {state: OrderFormState}) {
  const t = useStrings('orderForm');
  const [adding, setAdding] = useState<'search' | 'scan' | null>(null);
  const close = () => setAdding(null);
  const isDesk = useIsDesk();
  const hasParty = state.form.values.partyId !== '';
  const ways = hasParty && (
    <Row align="stretch">
      <Button
        grow={!isDesk}
        variant="outline"
        icon="search"
        label={t('addProducts')}
        onPress={() => setAdding('search')}
      />
      <Button
        grow={!isDesk}
        variant="outline"
        icon="qr-code-scanner"
        label={t('scan')}
        onPress={() => setAdding('scan')}
      />
    </Row>
  );
  return (
    <Column style={styles.header}>
      <Row align="flex-end">
        <Column grow>
          <PartyField state={state} />
        </Column>
        {isDesk && ways}
      </Row>
      <OpenRemainders state={state} />
      {isDesk ? hasParty && <QuickLine state={state} /> : ways}
      {adding === 'search' && <ProductPicker state={state} onClose={close} />}
      {adding === 'scan' && <ScanProducts state={state} onClose={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {padding: space.lg, zIndex: 1},
});
