import {addDays, dayField, deliveryDayFrom, type Day} from '@wdm/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DateField} from '../../../components/form';
import {Chips} from '../../../components/ui';
import {sumOver} from '../../../components/van';
import {useStrings} from '../../../i18n';
import {useApiQuery} from '../../../services/queries';
import {useFormat, useSettings} from '../../../store/settings';
import {space} from '../../../theme';
import {useToday} from '../../../utils/useToday';

const OTHER = 'other';

function useDayChoice(day: Day) {
  const vans = useApiQuery('getDaySummary', {params: {day}}).data?.vans;
  return {value: day, label: useFormat().relativeDay(day), count: vans && sumOver(vans, 'orderCount')};
}

/** Today, the next delivery day, or any day. */
export function DayChips({day, onChange}: {day: Day; onChange: (day: Day) => void}) {
  const t = useStrings('vans');
  const today = useToday();
  const near = [useDayChoice(today), useDayChoice(deliveryDayFrom(addDays(today, 1), useSettings().deliveryDays))];
  // What the date field holds while it is open, which may be half typed.
  const [typed, setTyped] = useState<string | null>(null);
  const isOther = typed !== null || !near.some(choice => choice.value === day);

  function choose(value: string, keepsField: boolean) {
    setTyped(keepsField ? value : null);
    if (dayField.safeParse(value).success) onChange(value);
  }

  return (
    <>
      <Chips
        label={t('day')}
        options={[...near, {value: OTHER, label: t('otherDay')}]}
        value={isOther ? OTHER : day}
        onChange={value => (value === OTHER ? choose(day, true) : choose(value, false))}
      />
      {isOther && (
        <View style={styles.field}>
          <DateField label={t('day')} value={typed ?? day} onChange={value => choose(value, true)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {paddingHorizontal: space.lg, paddingBottom: space.xs},
});
