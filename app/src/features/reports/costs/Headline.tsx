import type {ReactNode} from 'react';
import {Card, Remark, Row, Text, type Tone} from '../../../components/ui';
import {ABSENT} from '../useFigureText';

interface HeadlineProps {
  value?: string;
  tone?: Tone;
  aside?: string | false;
  /** What the figure leaves out for want of a cost. */
  leftOut?: string | false;
  how: string;
  children?: ReactNode;
}

export function Headline({value = ABSENT, tone, aside, leftOut, how, children}: HeadlineProps) {
  return (
    <Card>
      <Row wrap align="baseline" justify="space-between">
        <Text size="display" weight="bold" tone={tone}>
          {value}
        </Text>
        {aside ? <Text weight="medium">{aside}</Text> : null}
      </Row>
      {children}
      {leftOut ? <Remark icon="warning" tone="warning" text={leftOut} /> : null}
      <Text size="caption" tone="muted">
        {how}
      </Text>
    </Card>
  );
}
