import type {ReactNode} from 'react';
import {Button, Card, Remark, Row, Text, type Tone} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {ABSENT} from '../useFigureText';

export interface HeadlineProps {
  value?: string;
  tone?: Tone;
  aside?: string | false;
  /** What the figure leaves out for want of a cost. */
  leftOut?: string | false;
  /** Narrows the list below to those. */
  onlyLeftOut?: {value: boolean; onChange: (only: boolean) => void};
  how: string;
  children?: ReactNode;
}

export function Headline({value = ABSENT, tone, aside, leftOut, onlyLeftOut, how, children}: HeadlineProps) {
  const t = useStrings('costs');
  return (
    <Card>
      <Row wrap align="baseline" justify="space-between">
        <Text size="display" weight="bold" tone={tone}>
          {value}
        </Text>
        {aside ? <Text weight="medium">{aside}</Text> : null}
      </Row>
      {children}
      {leftOut || onlyLeftOut?.value ? (
        <Row wrap gap="none" justify="space-between">
          {leftOut ? <Remark icon="warning" tone="warning" text={leftOut} /> : null}
          {onlyLeftOut && (
            <Button
              variant="plain"
              label={t(onlyLeftOut.value ? 'showAll' : 'showLeftOut')}
              onPress={() => onlyLeftOut.onChange(!onlyLeftOut.value)}
            />
          )}
        </Row>
      ) : null}
      <Text size="caption" tone="muted">
        {how}
      </Text>
    </Card>
  );
}
