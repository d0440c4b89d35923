import type {Role} from '@wdm/domain';
import {useEffect} from 'react';
import {toast} from '../../components/common';
import {showOrder} from '../../navigation/routes';
import {loadSound} from '../../platform/sound';
import type {Notifier, NotifierMessage} from '../../services/notifier/Notifier';
import {useUser} from '../../store/session';
import {translate} from '../../i18n';

let chime: (() => void) | undefined;

function newWork(message: NotifierMessage, role: Role): {title: string; orderId: string | null} | null {
  if (message.event === 'notification.created') {
    const {kind, read} = message.notification;
    return !read && (kind === 'order_placed' || (kind === 'lines_changed' && role === 'supplier'))
      ? message.notification
      : null;
  }
  if (message.event === 'order.status_changed' && message.status === 'assigned' && role === 'driver') {
    return {title: translate('notifications', 'newDelivery'), orderId: message.orderId};
  }
  return null;
}

/** Only new work interrupts. Everything else just counts on the bell. */
export function useNewOrderAlert(notifier: Notifier) {
  const {role} = useUser();
  useEffect(
    () =>
      notifier.onMessage(message => {
        const work = newWork(message, role);
        if (!work) return;
        chime ??= loadSound(require('../../assets/sounds/chime.wav'));
        chime();
        toast.info(work.title, () => work.orderId && showOrder(work.orderId, role));
      }),
    [notifier, role],
  );
}
