import type {Shortage} from '@wdm/domain';
import {StyleSheet} from 'react-native';
import {PagedList, Screen, type EmptyStateProps} from '../../../components/common';
import {Button, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useAppNavigation} from '../../../navigation/routes';
import {usePagedQuery} from '../../../services/queries';
import {space, useIsDesk} from '../../../theme';
import {ShortageCard} from '../components/ShortageCard';
import {ShortageTable} from '../components/ShortageTable';

export function ShortagesScreen() {
  const t = useStrings('shortages');
  const navigation = useAppNavigation();
  const isDesk = useIsDesk();
  const shortages = usePagedQuery('listShortages', {query: {}});
  const open = ({productId}: Shortage) => navigation.navigate('Shortage', {productId});
  const empty: EmptyStateProps = {icon: 'task-alt', title: t('empty'), hint: t('emptyHint')};
  const buy = (
    <Button
      large={!isDesk}
      icon="add-shopping-cart"
      label={t('plan.open')}
      onPress={() => navigation.navigate('SupplyPlan')}
    />
  );
  return (
    <Screen wide={isDesk} title={t('title')} footer={!isDesk && buy}>
      {isDesk ? (
        <>
          <Row style={styles.toolbar}>
            <Text grow size="small" tone="muted">
              {t('emptyHint')}
            </Text>
            {buy}
          </Row>
          <ShortageTable source={shortages} empty={{...empty, hint: undefined}} onOpen={open} />
        </>
      ) : (
        <PagedList
          source={shortages}
          keyExtractor={shortage => shortage.productId}
          renderItem={shortage => <ShortageCard shortage={shortage} onPress={() => open(shortage)} />}
          empty={empty}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {paddingHorizontal: space.lg, paddingVertical: space.sm},
});
