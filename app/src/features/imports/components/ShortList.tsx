import {Fragment, useState, type ReactNode} from 'react';
import {Button, Card, Divider, Icon, Row, Text, type IconName, type Tone} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';

const AT_FIRST = 4;

interface ShortListProps<Item> {
  title: string;
  icon: IconName;
  tone: Tone;
  /** The server sends only the first of them. */
  items: {count: number; first: Item[]};
  renderItem: (item: Item) => ReactNode;
}

/** A card with the first few of a list that may be long. Nothing, if the list is empty. */
export function ShortList<Item>({title, icon, tone, items: {count, first}, renderItem}: ShortListProps<Item>) {
  const t = useStrings('spreadsheets');
  const format = useFormat();
  const [expanded, setExpanded] = useState(false);
  if (count === 0) return null;
  const shown = expanded ? first : first.slice(0, AT_FIRST);
  return (
    <Card>
      <Row>
        <Icon name={icon} tone={tone} size={20} />
        <Text grow role="heading" aria-level={2} weight="bold">
          {`${title} · ${format.qty(String(count))}`}
        </Text>
      </Row>
      {shown.map((item, index) => (
        <Fragment key={index}>
          <Divider />
          {renderItem(item)}
        </Fragment>
      ))}
      {shown.length < first.length && (
        <Button variant="plain" label={t('showMore')} onPress={() => setExpanded(true)} />
      )}
      {expanded && count > first.length && (
        <Text size="small" tone="muted" align="center">
          {t('andMore', {more: format.qty(String(count - first.length))})}
        </Text>
      )}
    </Card>
  );
}
