import {StyleSheet, View} from 'react-native';
import {PagedList} from '../../../components/common';
import {SectionHeading} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {space} from '../../../theme';
import {ProductRow} from './ProductRow';
import type {OrderFormState} from './useOrderForm';

/** Beside the order at a desk, to read down with the customer. */
export function UsualProducts({state}: {state: OrderFormState}) {
  const t = useStrings('orderForm');
  const usual = state.guide?.usual ?? [];
  return (
    <View role="region" aria-label={t('usual')} style={styles.pane}>
      {usual.length > 0 && (
        <View style={styles.heading}>
          <SectionHeading title={t('usual')} count={usual.length} />
        </View>
      )}
      <PagedList
        look="rows"
        source={{items: usual}}
        renderItem={product => <ProductRow state={state} product={product} />}
        empty={{icon: 'history', title: t('usual'), hint: t('usualHint')}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1},
  heading: {paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs},
});
