import type {Round} from '@wdm/domain';
import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Sheet} from '../../../components/common';
import {movedTo, SortableList} from '../../../components/common/SortableList';
import {FieldError, type FieldBinding} from '../../../components/form';
import {Button, Column, Row, Text} from '../../../components/ui';
import {PlaceButtons, StopRow} from '../../../components/van';
import {useStrings} from '../../../i18n';
import {space} from '../../../theme';
import {CustomerPicker} from './CustomerPicker';

interface RoundStopsProps extends FieldBinding<string[]> {
  round?: Round;
  /** The form's other fields, which scroll with the stops. */
  children: ReactNode;
}

export function RoundStops({round, value: partyIds, onChange, error, children}: RoundStopsProps) {
  const t = useStrings('rounds');
  const [customers, setCustomers] = useState(round?.stops ?? []);
  const [picking, setPicking] = useState(false);
  const [openId, setOpenId] = useState('');
  const byId = new Map(customers.map(customer => [customer.partyId, customer]));
  const move = (partyId: string, to: number) => onChange(movedTo(partyIds, partyId, to));
  const toggle = (partyId: string) =>
    onChange(partyIds.includes(partyId) ? partyIds.filter(id => id !== partyId) : [...partyIds, partyId]);

  return (
    <>
      <SortableList
        items={partyIds.flatMap(id => byId.get(id) ?? [])}
        idOf={stop => stop.partyId}
        onMove={move}
        onTapHandle={setOpenId}
        header={
          <Column style={styles.fields}>
            {children}
            <Row>
              <Text grow role="heading" aria-level={2} weight="bold">
                {t('customers', {count: partyIds.length})}
              </Text>
              <Button variant="outline" icon="add" label={t('addCustomers')} onPress={() => setPicking(true)} />
            </Row>
            <FieldError error={error} />
          </Column>
        }
        renderItem={({partyId, name, address}, index) => (
          <StopRow number={index + 1} name={name} details={address} onPress={() => setOpenId(partyId)} />
        )}
      />
      <Sheet visible={openId !== ''} title={byId.get(openId)?.name ?? ''} onClose={() => setOpenId('')}>
        <PlaceButtons index={partyIds.indexOf(openId)} count={partyIds.length} onMove={to => move(openId, to)} />
        <Button
          variant="dangerOutline"
          label={t('takeOff')}
          onPress={() => {
            toggle(openId);
            setOpenId('');
          }}
        />
      </Sheet>
      {picking && (
        <CustomerPicker
          roundId={round?.id}
          partyIds={partyIds}
          onToggle={({id, name, address}) => {
            setCustomers([...customers, {partyId: id, name, address}]);
            toggle(id);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: {padding: space.lg},
});
