import {corrections, type CorrectionTrial} from '@wdm/domain';
import {useState} from 'react';
import {useStrings} from '../../i18n';
import {ActionSheet} from '../common';
import {IconButton} from '../ui';
import {CorrectionSheet} from './CorrectionSheet';

interface OutcomeCorrectionProps {
  subject: 'returned' | 'vanItem';
  item: {id: string; orderCode: string; name: string; unit: string; outcome?: string | null};
}

/** The ⋮ of goods that have been given an outcome. */
export function OutcomeCorrection({subject, item: {id, orderCode, name, unit, outcome}}: OutcomeCorrectionProps) {
  const t = useStrings('corrections');
  const [sheet, setSheet] = useState<'more' | 'correct' | null>(null);
  const close = () => setSheet(null);
  const options = corrections[subject].shape.outcome.options
    // A credit note is never taken back.
    .filter(value => value !== 'reject' || outcome === 'reject')
    .map(value => ({value, label: t(`outcome.${value}`)}));
  return (
    <>
      <IconButton icon="more-vert" label={t('moreFor', {name})} onPress={() => setSheet('more')} />
      {sheet === 'more' && (
        <ActionSheet
          title={name}
          actions={[{icon: 'edit', label: t('correct'), onPress: () => setSheet('correct')}]}
          onClose={close}
        />
      )}
      {sheet === 'correct' && (
        <CorrectionSheet
          code={orderCode}
          goods={[{id, name, unit, figures: [{key: 'outcome', figure: 'outcome', was: outcome ?? '', options}]}]}
          toTrial={(changed, reason) =>
            ({subject, id, correction: {reason, outcome: changed.outcome, was: {outcome}}}) as CorrectionTrial
          }
          onClose={close}
        />
      )}
    </>
  );
}
