import {fitsUnits, parseQty, qtyField, readTypedNumber, toTypedNumber} from '@wdm/domain';
import {useState} from 'react';
import {translate, useLocale, useStrings} from '../../i18n';
import {fieldErrorText} from '../../i18n/errorText';
import {ask} from '../common/question';
import {Button, Row, Text} from '../ui';
import {NumberField} from './NumberField';

interface UnclearQuantity {
  name: string;
  text: string;
  /** What the text was read as, which is no valid quantity. */
  read: string;
  /** The quantity before the typing. */
  kept: string;
  wholeUnits: boolean;
}

type Answering = UnclearQuantity & {onAnswer: (qty?: string) => void};

export const quantityProblem = (qty: string, wholeUnits = false) =>
  qtyField.safeParse(qty).error?.issues[0]?.message ??
  (fitsUnits(parseQty(qty), {wholeUnits}) ? undefined : 'not_whole');

/** Gives the quantity that was meant, or nothing if the earlier one is to stay. */
export const askQuantity = (unclear: UnclearQuantity) =>
  ask<string>(translate('forms', 'checkQuantity'), answer => <Choices {...unclear} onAnswer={answer} />);

function Choices(props: Answering) {
  const {name, text, kept, wholeUnits, onAnswer} = props;
  const t = useStrings('forms');
  const tc = useStrings('common');
  const locale = useLocale();
  const reading = readTypedNumber(text, locale);
  return (
    <>
      {reading.kind === 'ambiguous' && !quantityProblem(reading.asGrouped) ? (
        <>
          <Text weight="medium">{`${name}: ${text}`}</Text>
          <Text tone="muted">{tc('whichNumber')}</Text>
          <Row align="stretch">
            {[reading.asGrouped, reading.asDecimal]
              .filter(qty => !quantityProblem(qty, wholeUnits))
              .map(qty => (
                <Button key={qty} large grow label={toTypedNumber(qty, locale)} onPress={() => onAnswer(qty)} />
              ))}
          </Row>
        </>
      ) : (
        <Retyping {...props} />
      )}
      <Button variant="plain" label={t('keepQuantity', {qty: toTypedNumber(kept, locale)})} onPress={onAnswer} />
    </>
  );
}

function Retyping({name, text, read, wholeUnits, onAnswer}: Answering) {
  const tc = useStrings('common');
  const [qty, setQty] = useState(read);
  const problem = quantityProblem(qty, wholeUnits);
  const done = () => problem || onAnswer(qty);
  return (
    <>
      <NumberField
        autoFocus
        label={name}
        initialText={text}
        value={qty}
        error={problem && fieldErrorText(problem)}
        onChange={setQty}
        onSubmitEditing={done}
      />
      <Button large label={tc('done')} disabled={Boolean(problem)} onPress={done} />
    </>
  );
}
