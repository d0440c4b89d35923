import type {Order, Payment, ProductionOrder, RouteName, User} from '@wdm/domain';
import {useEffect, useEffectEvent} from 'react';
import {askInTurn} from '../../components/common/question';
import {Button, Text} from '../../components/ui';
import {translate} from '../../i18n';
import {navigationRef, showOrder} from '../../navigation/routes';
import {
  findOut,
  forgetAttempt,
  noteAttempt,
  onLateOutcome,
  unansweredAttempts,
  type Outcome,
} from '../../services/lostAnswers';
import {refreshQueries} from '../../services/queryClient';
import {changeCart, takeOutOfCart, useCart} from '../../store/cart';
import {useUser} from '../../store/session';
import {useFormat} from '../../store/settings';
import type {Format} from '../../utils/format';

const ORDERING: string[] = ['createOrder', 'editDraft'] satisfies RouteName[];

/** What the saved record is called, and the way to it. */
function recordOf(
  {attempt: {route}, answer}: Outcome,
  {role}: User,
  format: Format,
): {what?: string; open?: () => void} {
  if (answer === null) return {};
  if (route === 'recordPayment') {
    const {amount, partyId} = answer as Payment;
    const what = translate('forms', 'lost.payment', {amount: format.money(amount)});
    return {what, open: () => navigationRef.navigate('CustomerAccount', {partyId})};
  }
  const record = answer as Order | ProductionOrder | {name?: string};
  if ('plannedQty' in record) {
    return {what: record.code, open: () => navigationRef.navigate('ProductionOrder', {runId: record.id})};
  }
  if ('revision' in record && 'lines' in record) return {what: record.code, open: () => showOrder(record.id, role)};
  return {what: record.name};
}

async function tell(outcome: Outcome, user: User, format: Format) {
  const {attempt, saved, answer} = outcome;
  if (saved && user.role === 'customer' && ORDERING.includes(attempt.route)) takeOutOfCart(answer as Order | null);
  if (saved) refreshQueries();
  forgetAttempt(attempt);

  const {what, open} = recordOf(outcome, user, format);
  const title = translate('forms', what ? 'lost.savedAs' : saved ? 'lost.saved' : 'lost.notSaved', {what});
  const sent = {screen: attempt.screen, time: format.dateTime(attempt.at)};
  const wantsToSee = await askInTurn<boolean>(title, choose => (
    <>
      <Text tone="muted">{translate('forms', saved ? 'lost.savedHint' : 'lost.notSavedHint', sent)}</Text>
      {open && <Button large label={translate('forms', 'lost.open')} onPress={() => choose(true)} />}
      <Button
        large={!open}
        variant={open ? 'plain' : 'primary'}
        label={translate('forms', 'lost.ok')}
        onPress={choose}
      />
    </>
  ));
  if (wantsToSee) open?.();
}

/** The first release kept this one key in the cart. */
async function findOutAboutCart(key: string, userId: string): Promise<Outcome | null> {
  const screen = translate('shop', 'cart');
  const attempt = {key, userId, route: 'createOrder', url: '/orders', screen, at: new Date().toISOString()};
  await noteAttempt(attempt);
  changeCart({attempt: null});
  return findOut(attempt);
}

/** Tells the user what became of each write whose answer was lost, in this run of the app or an earlier one. */
export function LostAnswers() {
  const user = useUser();
  const format = useFormat();
  const report = useEffectEvent((outcome: Outcome | null) => outcome && tell(outcome, user, format));
  useEffect(() => {
    unansweredAttempts(user.id).then(attempts =>
      attempts.map(attempt => findOut(attempt).then(found => report(found))),
    );
    return onLateOutcome(outcome => report(outcome));
  }, [user.id]);

  const cartKey = useCart().attempt?.idempotencyKey;
  useEffect(() => {
    if (cartKey) findOutAboutCart(cartKey, user.id).then(found => report(found));
  }, [cartKey, user.id]);
  return null;
}
