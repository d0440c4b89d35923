import {useStrings} from '../../i18n';
import {NumberField, type FieldBinding} from '../form';
import {Chips, Column, Divider, Icon, ListRow, Text} from '../ui';
import type {Correctable, Typed} from './figures';
import {useFigureText} from './useFigureText';

interface CorrectableRowProps {
  goods: Correctable;
  typed: Typed;
  field: (key: string) => FieldBinding<string>;
  /** While given, the row only sums its figures up. */
  onOpen?: () => void;
}

export function CorrectableRow({goods: {name, unit, figures}, typed, field, onOpen}: CorrectableRowProps) {
  const t = useStrings('corrections');
  const text = useFigureText();
  if (onOpen) {
    const summary = figures.flatMap(({figure, was}) =>
      figure === 'rest' ? [] : `${t(`figure.${figure}`)} ${text(figure, was, '')}`,
    );
    return (
      <ListRow
        title={name}
        subtitle={summary.join(' · ')}
        trailing={<Icon name="edit" tone="actionText" />}
        onPress={onOpen}
      />
    );
  }
  return (
    <Column role="group" aria-label={name} gap="sm">
      <Text weight="bold">{name}</Text>
      {figures
        .filter(({shownIf}) => shownIf?.(typed) ?? true)
        .map(({key, figure, was, options}) =>
          options || figure === 'rest' ? (
            <Chips key={key} wrap label={t(`figure.${figure}`)} options={options ?? []} {...field(key)} />
          ) : (
            <NumberField
              key={key}
              selectTextOnFocus
              label={t(`figure.${figure}`)}
              hint={typed[key] === was ? undefined : t('was', {value: text(figure, was, unit)})}
              {...(figure === 'price' ? {kind: 'price'} : {suffix: unit})}
              {...field(key)}
            />
          ),
        )}
      <Divider />
    </Column>
  );
}
