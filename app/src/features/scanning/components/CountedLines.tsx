import {formatQty, parseQty, type OrderLine} from '@wdm/domain';
import {memo, useMemo, useState} from 'react';
import {View} from 'react-native';
import {PagedList} from '../../../components/common';
import {Stepper} from '../../../components/form';
import {Chip, Divider, Remark, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {radius, space, themedStyles} from '../../../theme';
import type {Tally} from '../count/Tally';
import {useTallyValue} from '../count/useTally';
import {CheckLine} from './CheckLine';

interface CountedLinesProps {
  lines: readonly OrderLine[];
  tally: Tally;
}

/**
 * The line scanned last leaves the list and stands above it. It is always in view, in the same place,
 * and a scan never scrolls or redraws the list.
 */
export const CountedLines = memo(function Lines({lines, tally, note}: CountedLinesProps & {note: string}) {
  const t = useStrings('scanning');
  // Sorted when asked, not as counts change: a row must not move from under a finger.
  const [sorted, setSorted] = useState<{lines: readonly OrderLine[]; of: Tally} | null>(null);
  const isSorted = sorted?.of === tally;
  const matches = (line: OrderLine) => Number(tally.countOf(line.id) === parseQty(line.qtyOrdered));
  const toggleSort = () =>
    setSorted(isSorted ? null : {lines: [...lines].sort((a, b) => matches(a) - matches(b)), of: tally});
  return (
    <>
      <Progress tally={tally} total={lines.length} isSorted={isSorted} onToggleSort={toggleSort} />
      <CurrentLine lines={lines} tally={tally} />
      <PagedList
        key={String(isSorted)}
        look="flush"
        source={{items: isSorted ? sorted.lines : lines}}
        header={note ? <Note text={note} /> : null}
        renderItem={line => <ListedLine line={line} tally={tally} />}
        empty={{icon: 'inventory', title: t('check.noLines')}}
      />
    </>
  );
});

function Note({text}: {text: string}) {
  return (
    <View style={useStyles().note}>
      <Remark icon="sticky-note-2" tone="text" text={text} />
    </View>
  );
}

interface ProgressProps {
  tally: Tally;
  total: number;
  isSorted: boolean;
  onToggleSort: () => void;
}

function Progress({tally, total, isSorted, onToggleSort}: ProgressProps) {
  const t = useStrings('scanning');
  const styles = useStyles();
  const matching = useTallyValue(tally, () => tally.matching);
  return (
    <View style={styles.progress}>
      <Row style={styles.progressWords}>
        <Text grow size="small" weight="bold">
          {t('check.progress', {matching, count: total})}
        </Text>
        {total > 1 && (
          <Chip role="checkbox" label={t('check.differencesFirst')} selected={isSorted} onPress={onToggleSort} />
        )}
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, {width: `${(matching / total) * 100}%`}]} />
      </View>
    </View>
  );
}

function CurrentLine({lines, tally}: CountedLinesProps) {
  const byId = useMemo(() => new Map(lines.map(line => [line.id, line])), [lines]);
  const line = byId.get(useTallyValue(tally, () => tally.currentLineId ?? ''));
  if (!line) return null;
  return (
    <>
      <CountField highlighted line={line} tally={tally} />
      <Divider />
    </>
  );
}

function ListedLine({line, tally}: {line: OrderLine; tally: Tally}) {
  const isCurrent = useTallyValue(tally, () => tally.currentLineId === line.id);
  return isCurrent ? null : <CountField line={line} tally={tally} />;
}

function CountField({line, tally, highlighted}: {line: OrderLine; tally: Tally; highlighted?: boolean}) {
  const t = useStrings('scanning');
  const counted = useTallyValue(tally, () => tally.countOf(line.id));
  return (
    <CheckLine line={line} counted={counted} highlighted={highlighted}>
      <Stepper
        key={line.id}
        alwaysOpen
        name={line.name}
        inputLabel={t('line.countOf', {name: line.name})}
        tone={counted === parseQty(line.qtyOrdered) ? 'success' : 'action'}
        value={formatQty(counted ?? 0n)}
        onChange={qty => tally.set([[line.id, parseQty(qty)]])}
      />
    </CheckLine>
  );
}

const useStyles = themedStyles(colors => ({
  progress: {paddingHorizontal: space.lg, paddingBottom: space.sm, backgroundColor: colors.surface},
  note: {paddingHorizontal: space.lg, paddingVertical: space.sm},
  progressWords: {minHeight: 40},
  track: {height: 6, borderRadius: radius.round, backgroundColor: colors.divider, overflow: 'hidden'},
  bar: {height: 6, borderRadius: radius.round, backgroundColor: colors.success},
}));
