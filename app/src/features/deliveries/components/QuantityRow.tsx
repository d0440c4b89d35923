import type {OrderLine} from '@wdm/domain';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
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
  onValidChange: (valid: boolean) => void;
  /** Remarks and fields under the line. */
  children?: ReactNode;
}

function LineStepper({line, invalid, ...stepper}: Omit<QuantityRowProps, 'caption' | 'children'>) {
  // Half-typed text goes with a recycled row, and must not go on holding the submit button.
  const forget = useEffectEvent(() => stepper.onValidChange(true));
  useEffect(() => () => forget(), []);
  return <Stepper alwaysOpen name={line.name} tone={invalid ? 'danger' : 'action'} {...stepper} />;
}

export function QuantityRow({caption, children, ...stepper}: QuantityRowProps) {
  return (
    <Column gap="xs" style={useStyles().row}>
      <Row gap="md">
        <Column grow gap="none">
          <Text>{stepper.line.name}</Text>
          <Text size="small" tone="muted">
            {caption}
          </Text>
        </Column>
        <LineStepper key={stepper.line.id} {...stepper} />
      </Row>
      {children}
    </Column>
  );
}

/** The lines whose field holds text that is no quantity. */
export function useUnreadableLines() {
  const [lineIds, setLineIds] = useState<string[]>([]);
  const report = (lineId: string) => (valid: boolean) =>
    setLineIds(ids => {
      if (ids.includes(lineId) !== valid) return ids;
      return valid ? ids.filter(id => id !== lineId) : [...ids, lineId];
    });
  return {has: (lineId: string) => lineIds.includes(lineId), report};
}

const useStyles = themedStyles(colors => ({
  row: {paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: colors.surface},
}));
