import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {PagedList, type EmptyStateProps, type ListSource} from '../../../components/common';
import {CellText, Table, type TableColumn} from '../../../components/table';
import {Card, Column, Text, TitleRow, type Tone} from '../../../components/ui';
import {refreshQueries} from '../../../services/queryClient';
import {useFormat} from '../../../store/settings';
import {space, useIsDesk} from '../../../theme';
import {Stats} from '../components/Stats';
import {ABSENT} from '../useFigureText';

type Fact<Item> = Omit<TableColumn<Item>, 'cell'> & {cell: (item: Item) => string | null};

interface Amount<Item> {
  title: string;
  text: (item: Item) => string;
  tone?: (item: Item) => Tone | undefined;
}

interface CostListProps<Item> {
  label: string;
  source: ListSource<Item>;
  header: ReactElement;
  empty: EmptyStateProps;
  nameTitle: string;
  /** A phone strings these together under the name. */
  facts: (Fact<Item> | false)[];
  amounts: [Amount<Item>, ...Amount<Item>[]];
  onOpen: (item: Item) => void;
}

export const toneOfMargin = (margin: string | null): Tone | undefined =>
  margin?.startsWith('-') ? 'danger' : undefined;

export function useCostText() {
  const format = useFormat();
  return {
    money: (amount: string | null) => (amount === null ? ABSENT : format.money(amount)),
    unitCost: (cost: string | null) => (cost === null ? ABSENT : format.unitCost(cost)),
    percent: (rate: number | null) => (rate === null ? ABSENT : format.percent(rate)),
  };
}

/** Named rows of amounts: cards on a phone, and a table at a desk. */
export function CostList<Item extends {id: string; name: string}>(props: CostListProps<Item>) {
  const {label, header, empty, nameTitle, amounts, onOpen} = props;
  const source = {...props.source, refetch: refreshQueries};
  const facts = props.facts.filter(fact => fact !== false);

  function card(item: Item) {
    const details = facts.flatMap(fact => fact.cell(item) || []).join(' · ');
    const stats = amounts.map(({title, text, tone}) => ({label: title, value: text(item), tone: tone?.(item)}));
    return (
      <Card onPress={() => onOpen(item)}>
        <Column gap="none">
          <TitleRow title={item.name}>
            {stats.length === 1 && <Text weight="bold">{amounts[0].text(item)}</Text>}
          </TitleRow>
          {details !== '' && (
            <Text size="small" tone="muted">
              {details}
            </Text>
          )}
        </Column>
        {stats.length > 1 && <Stats stats={stats} />}
      </Card>
    );
  }

  if (!useIsDesk()) return <PagedList source={source} header={header} empty={empty} renderItem={card} />;

  const amountColumn = ({title, text, tone}: Amount<Item>): TableColumn<Item> => ({
    title,
    width: 116,
    align: 'right',
    cell: item => <CellText tone={tone?.(item)}>{text(item)}</CellText>,
  });
  return (
    <>
      <View style={styles.header}>{header}</View>
      <Table
        label={label}
        source={source}
        empty={empty}
        onOpen={onOpen}
        columns={[
          {title: nameTitle, width: 210, grow: 2, cell: item => item.name},
          ...facts,
          ...amounts.map(amountColumn),
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: space.lg, paddingVertical: space.sm},
});
