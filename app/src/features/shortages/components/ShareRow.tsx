import {formatQty, fitsUnits} from '@wdm/domain';
import {Stepper} from '../../../components/form';
import {Column, Row, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {space, themedStyles} from '../../../theme';
import type {ShareDraft} from '../useShareDraft';

interface ShareRowProps {
  row: ShareDraft['rows'][number];
  wholeUnits: boolean;
  onChange: (qty: string) => void;
}

export function ShareRow({row: {line, qty, onVan, share, fixed}, wholeUnits, onChange}: ShareRowProps) {
  const t = useStrings('shortages');
  const format = useFormat();
  const name = `${line.partyName}, ${line.orderCode}`;
  const facts = [
    t(line.isRemainder ? 'sharing.remainder' : 'sharing.ordered', {qty: format.qty(line.qty)}),
    line.dueDate > format.today() && format.relativeDay(line.dueDate),
    line.driverName,
    onVan > 0n && t('sharing.onVan', {qty: format.qty(line.onVan)}),
  ];

  function verdict() {
    if (share > qty) return {tone: 'danger', children: t('sharing.tooMuch')} as const;
    if (share === qty) return {tone: 'success', children: t('sharing.inFull')} as const;
    if (fixed === null) return {tone: 'muted', children: t('sharing.open')} as const;
    return {tone: 'warning', children: t('sharing.follows', {qty: format.qty(formatQty(qty - share))})} as const;
  }

  return (
    <Row gap="md" style={useStyles().row}>
      <Column grow gap="none">
        <Text weight="medium">{line.partyName}</Text>
        <Text size="small" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <Text size="caption" weight="bold" {...verdict()} />
      </Column>
      <Stepper
        alwaysOpen
        name={name}
        inputLabel={t('sharing.shareOf', {name})}
        tone={share > qty ? 'danger' : 'action'}
        wholeUnits={wholeUnits && fitsUnits(qty, {wholeUnits})}
        value={formatQty(share)}
        onChange={onChange}
      />
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  row: {backgroundColor: colors.surface, paddingHorizontal: space.lg, paddingVertical: space.sm},
}));
