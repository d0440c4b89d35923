import {useStrings} from '../../i18n';
import {Button, Column, Row, Text} from '../ui';

interface PlaceButtonsProps {
  index: number;
  count: number;
  onMove: (to: number) => void;
}

const ICONS = {
  earlier: 'arrow-upward',
  later: 'arrow-downward',
  first: 'vertical-align-top',
  last: 'vertical-align-bottom',
} as const;

/** Moves a stop without dragging. */
export function PlaceButtons({index, count, onMove}: PlaceButtonsProps) {
  const t = useStrings('vans');
  if (count < 2) return null;
  const button = (move: keyof typeof ICONS, to: number) => (
    <Button
      grow
      repeats
      variant="outline"
      icon={ICONS[move]}
      label={t(`place.${move}`)}
      disabled={to === index || to < 0 || to >= count}
      onPress={() => onMove(to)}
    />
  );
  return (
    <Column gap="sm">
      <Text size="small" weight="medium" aria-live="polite">
        {t('place.of', {stop: index + 1, total: count})}
      </Text>
      <Row align="stretch">
        {button('earlier', index - 1)}
        {button('later', index + 1)}
      </Row>
      <Row align="stretch">
        {button('first', 0)}
        {button('last', count - 1)}
      </Row>
    </Column>
  );
}
