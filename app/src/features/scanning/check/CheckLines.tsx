import {formatQty, parseQty} from '@wdm/domain';
import {StyleSheet, View} from 'react-native';
import {Stepper} from '../../../components/form';
import {IconButton, Remark} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {space} from '../../../theme';
import {CountedLines} from '../components/CountedLines';
import {isAsExpected} from '../count/Tally';
import {useTallyValue} from '../count/useTallyValue';
import {CheckLine} from './CheckLine';
import type {LineToCheck} from './linesToCheck';
import type {CheckDraft} from './useCheckDraft';

interface LinesProps {
  draft: CheckDraft;
  /** On a receipt, opens what else there is to say about a line. */
  onDetails?: (line: LineToCheck) => void;
}

export function CheckLines({orderNote, ...props}: LinesProps & {orderNote: string}) {
  const t = useStrings('scanning');
  const {tally} = props.draft;
  const header = (
    <View style={styles.note}>
      <Remark icon="sticky-note-2" tone="text" text={orderNote} />
    </View>
  );
  return (
    <CountedLines
      tally={tally}
      header={orderNote ? header : null}
      progress={{
        done: () => tally.matching,
        isDone: line => isAsExpected(line, tally.countOf(line.id)),
        text: matching => t('check.progress', {matching, count: tally.lines.length}),
        sortLabel: t('check.differencesFirst'),
      }}
      renderLine={(line, isCurrent) => <CountField {...props} line={line} highlighted={isCurrent} />}
    />
  );
}

function CountField({
  draft: {tally, notes},
  onDetails,
  line,
  highlighted,
}: LinesProps & {line: LineToCheck; highlighted: boolean}) {
  const t = useStrings('scanning');
  const counted = useTallyValue(tally, () => tally.countOf(line.id));
  const {name} = line;
  const action = onDetails && (
    <IconButton icon="edit-note" tone="actionText" label={t('receipt.open', {name})} onPress={() => onDetails(line)} />
  );
  return (
    <CheckLine line={line} counted={counted} note={notes.lines[line.id]} highlighted={highlighted} action={action}>
      <Stepper
        key={line.id}
        alwaysOpen
        wholeUnits={line.wholeUnits}
        name={name}
        inputLabel={t('line.countOf', {name})}
        tone={isAsExpected(line, counted) ? 'success' : 'action'}
        value={formatQty(counted ?? 0n)}
        onChange={qty => tally.set([[line.id, parseQty(qty)]])}
      />
    </CheckLine>
  );
}

const styles = StyleSheet.create({
  note: {paddingHorizontal: space.lg, paddingVertical: space.sm},
});
