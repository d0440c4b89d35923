import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {PagedList} from '../../../components/common';
import {Chip, Divider, ProgressBar, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {space, themedStyles} from '../../../theme';
import type {Tally, TallyLine} from '../count/Tally';
import {useTallyValue} from '../count/useTallyValue';

interface Progress<Line> {
  /** How many lines need no more work. It is read after each count, so it must be quick. */
  done: () => number;
  isDone: (line: Line) => boolean;
  text: (done: number) => string;
  /** For the chip that brings the other lines to the top. */
  sortLabel: string;
}

interface LineProps<Line extends TallyLine> {
  tally: Tally<Line>;
  renderLine: (line: Line, isCurrent: boolean) => ReactElement;
}

interface CountedLinesProps<Line extends TallyLine> extends LineProps<Line> {
  progress: Progress<Line>;
  header?: ReactElement | null;
}

/**
 * The line scanned last leaves the list and stands above it. It is always in view, in the same place,
 * and a scan never scrolls or redraws the list.
 */
export function CountedLines<Line extends TallyLine>({tally, renderLine, progress, header}: CountedLinesProps<Line>) {
  const t = useStrings('scanning');
  // Sorted when asked, not as counts change: a row must not move from under a finger.
  const [sorted, setSorted] = useState<{lines: readonly Line[]; of: Tally} | null>(null);
  const isSorted = sorted?.of === tally;
  const rank = (line: Line) => Number(progress.isDone(line));
  const toggleSort = () =>
    setSorted(isSorted ? null : {lines: [...tally.lines].sort((a, b) => rank(a) - rank(b)), of: tally});
  return (
    <View style={useStyles().lines}>
      <CurrentLine tally={tally} renderLine={renderLine} />
      <ProgressRow tally={tally} progress={progress} isSorted={isSorted} onToggleSort={toggleSort} />
      <PagedList
        key={String(isSorted)}
        look="flush"
        source={{items: isSorted ? sorted.lines : tally.lines}}
        header={header}
        renderItem={line => <ListedLine line={line} tally={tally} renderLine={renderLine} />}
        empty={{icon: 'inventory', title: t('check.noLines')}}
      />
    </View>
  );
}

interface ProgressRowProps {
  tally: Tally;
  progress: Progress<never>;
  isSorted: boolean;
  onToggleSort: () => void;
}

function ProgressRow({tally, progress, isSorted, onToggleSort}: ProgressRowProps) {
  const styles = useStyles();
  const done = useTallyValue(tally, progress.done);
  const total = tally.lines.length;
  return (
    <View style={styles.progress}>
      <Row style={styles.progressWords}>
        <Text grow size="small" weight="bold">
          {progress.text(done)}
        </Text>
        {total > 1 && <Chip role="checkbox" label={progress.sortLabel} selected={isSorted} onPress={onToggleSort} />}
      </Row>
      <ProgressBar total={total} parts={[{count: done, tone: 'success'}]} />
    </View>
  );
}

function CurrentLine<Line extends TallyLine>({tally, renderLine}: LineProps<Line>) {
  const line = useTallyValue(tally, () => tally.current);
  if (!line) return null;
  return (
    <>
      {renderLine(line, true)}
      <Divider />
    </>
  );
}

function ListedLine<Line extends TallyLine>({line, tally, renderLine}: LineProps<Line> & {line: Line}) {
  return useTallyValue(tally, () => tally.current === line) ? null : renderLine(line, false);
}

const useStyles = themedStyles(colors => ({
  lines: {flex: 1, overflow: 'hidden'},
  progress: {paddingHorizontal: space.lg, paddingBottom: space.sm, backgroundColor: colors.surface},
  progressWords: {minHeight: 40},
}));
