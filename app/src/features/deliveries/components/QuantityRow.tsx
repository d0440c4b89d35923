import type {OrderLine} from '@wdm/domain';
import type {ReactNode} from 'react';
import {Stepper} from '../../../components/form';
import {Column, Row, Text} from '../../../components/ui';
import {space, themedStyles} from '../../../theme';

interface QuantityRowProps {
  line: OrderLine;
  caption: string;
  inputLabel: string;
  value: string;
  invalid: boolean;
  onChange: (qty: string) => void;
  /** Remarks and fields under the line. */
  children?: ReactNode;
}

export function QuantityRow({line, caption, invalid, children, ...stepper}: QuantityRowProps) {
  return (
    <Column gap="xs" style={useStyles().row}>
      <Row gap="md">
        <Column grow gap="none">
          <Text>{line.name}</Text>
          <Text size="small" tone="muted">
            {caption}
          </Text>
        </Column>
        <Stepper
          key={line.id}
          alwaysOpen
          name={line.name}
          wholeUnits={line.wholeUnits}
          tone={invalid ? 'danger' : 'action'}
          {...stepper}
        />
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  row: {paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: colors.surface},
}));
