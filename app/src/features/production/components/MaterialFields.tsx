import {useState} from 'react';
import {FieldError, NumberField} from '../../../components/form';
import {Button, Column, IconButton, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {Section} from '../../orders/detail/Section';
import type {MaterialLine} from '../materialLines';
import {ProductSheet} from './ProductSheet';

interface MaterialFieldsProps {
  title: string;
  hint?: string;
  /** The product being made, which cannot be its own material. */
  outputId: string | undefined;
  lines: MaterialLine[];
  onChange: (lines: MaterialLine[]) => void;
  errorOf: (name: string) => string | undefined;
  isRemovable?: (line: MaterialLine) => boolean;
}

export function MaterialFields({title, hint, outputId, lines, onChange, errorOf, isRemovable}: MaterialFieldsProps) {
  const t = useStrings('production');
  const [picking, setPicking] = useState(false);
  const type = (typed: MaterialLine, qty: string) =>
    onChange(lines.map(line => (line === typed ? {...line, qty, base: undefined, proposed: false} : line)));
  return (
    <Section title={title}>
      {hint && (
        <Text size="small" tone="muted">
          {hint}
        </Text>
      )}
      <FieldError error={errorOf('materials')} />
      <Column>
        {lines.map((line, index) => (
          <NumberField
            key={line.productId}
            label={line.name}
            suffix={line.unit}
            wholeUnits={line.wholeUnits}
            selectTextOnFocus
            autoFocus={line.qty === ''}
            value={line.qty}
            onChange={qty => type(line, qty)}
            error={errorOf(`materials.${index}.qty`)}
            trailing={
              (isRemovable?.(line) ?? true) && (
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('removeMaterial', {name: line.name})}
                  onPress={() => onChange(lines.filter(other => other !== line))}
                />
              )
            }
          />
        ))}
        <Button variant="outline" icon="add" label={t('addMaterial')} onPress={() => setPicking(true)} />
      </Column>
      {picking && (
        <ProductSheet
          title={t('addMaterial')}
          except={[outputId, ...lines.map(line => line.productId)]}
          onPick={product => onChange([...lines, {...product, qty: ''}])}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
