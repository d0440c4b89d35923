import type {ReactNode} from 'react';
import {Card, Text} from '../../../components/ui';

export function Section({title, children}: {title: string; children: ReactNode}) {
  return (
    <Card>
      <Text role="heading" aria-level={2} weight="bold">
        {title}
      </Text>
      {children}
    </Card>
  );
}
