import type {GoodsBack} from '@wdm/domain';
import {Fragment} from 'react';
import {Card, Chips, Column, Divider, SectionHeading, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {reasonText} from '../../../i18n/reasonText';
import {useFormat} from '../../../store/settings';
import type {Outcome} from './outcomes';

interface GoodsBackCardProps<Choice> {
  title: string;
  hint?: string;
  items: (GoodsBack & {outcome: Choice})[];
  outcomes: readonly Choice[];
  onChange: (id: string, outcome: Choice) => void;
}

/** Lines that come off a van, each with what is to happen to it. */
export function GoodsBackCard<Choice extends Outcome>({
  title,
  hint,
  items,
  outcomes,
  onChange,
}: GoodsBackCardProps<Choice>) {
  const t = useStrings('vans');
  const format = useFormat();
  if (items.length === 0) return null;
  return (
    <Card>
      <SectionHeading title={title} count={items.length} />
      {hint ? (
        <Text size="small" tone="muted">
          {hint}
        </Text>
      ) : null}
      {items.map(item => (
        <Fragment key={item.id}>
          <Divider />
          <Column gap="none">
            <Text weight="medium">{`${format.qty(item.qty, item.unit)} · ${item.name}`}</Text>
            <Text size="small" tone="muted">
              {[reasonText(item.reason), item.partyName, item.orderCode].filter(Boolean).join(' · ')}
            </Text>
            <Chips
              wrap
              label={t('closing.outcomeOf', {name: item.name})}
              options={outcomes.map(value => ({value, label: t(`closing.outcome.${value}`)}))}
              value={item.outcome}
              onChange={outcome => onChange(item.id, outcome)}
            />
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}
