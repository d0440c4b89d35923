import type {Outstanding} from '@wdm/domain';
import type {ReactNode} from 'react';
import {OutcomeCorrection} from '../../../components/correction/OutcomeCorrection';
import {Column, CountBubble, Remark, Row, Text} from '../../../components/ui';
import {useFormat} from '../../../store/settings';
import {useRowText} from '../useRowText';

interface OutstandingRowProps {
  row: Outstanding;
  title?: string;
  showsDue?: boolean;
  trailing?: ReactNode;
}

export function OutstandingRow({row, title = row.name, showsDue, trailing}: OutstandingRowProps) {
  const text = useRowText();
  const standing = text.standing(row);
  const format = useFormat();

  return (
    <Column gap="xs">
      <Row>
        <CountBubble count={format.qty(row.qty)} />
        <Text grow>{title}</Text>
      </Row>
      <Row>
        <Column grow gap="none">
          <Text size="small" tone="muted">
            {row.kind === 'returned' && `${format.qty(row.qty, row.unit)} · `}
            {showsDue && row.followUp && `${format.due(row.followUp.dueDate)} · `}
            {text.story(row)}
          </Text>
          {standing && <Remark {...standing} />}
        </Column>
        {trailing}
        {row.kind === 'returned' && row.resolved && <OutcomeCorrection subject="returned" item={row} />}
      </Row>
    </Column>
  );
}
