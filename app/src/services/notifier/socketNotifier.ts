import type {RealtimeEvents} from '@wdm/domain';
import {io, type Socket} from 'socket.io-client';
import {useConnection} from '../../store/connection';
import {useSession} from '../../store/session';
import {onForeground} from '../../utils/onForeground';
import {messageChannel, type Notifier} from './Notifier';

type ServerEvents = {[Event in keyof RealtimeEvents]: (payload: RealtimeEvents[Event]) => void};

const REFUSED_RETRY_MS = 5000;

export function createSocketNotifier(): Notifier {
  const {emit, onMessage} = messageChannel();
  let close: (() => void) | undefined;

  // The token, not the id, tells the server whose events to send.
  function register() {
    const {serverUrl, token} = useSession.getState();
    const socket: Socket<ServerEvents> = io(serverUrl, {
      transports: ['websocket'],
      auth: {token},
      forceNew: true,
      reconnectionDelayMax: 30_000,
    });
    let retry: ReturnType<typeof setTimeout> | undefined;

    socket.on('connect', () => emit({event: 'resync'}));
    socket.on('notification.created', notification => emit({event: 'notification.created', notification}));
    socket.on('order.status_changed', change => emit({event: 'order.status_changed', ...change}));
    socket.on('order.changed', ({orderId}) => emit({event: 'order.changed', orderId}));
    for (const event of ['balance.changed', 'day.changed', 'stock.changed'] as const)
      socket.on(event, () => emit({event: 'resync'}));

    // socket.io retries by itself unless the server said no. A refetch then shows whether the token has ended.
    const onRefused = () => {
      emit({event: 'resync'});
      retry = setTimeout(() => socket.connect(), REFUSED_RETRY_MS);
    };
    socket.on('connect_error', () => !socket.active && onRefused());
    socket.on('disconnect', reason => reason === 'io server disconnect' && onRefused());

    // Back online, do not sit out the backoff, or trust a socket that died unnoticed.
    const reconnect = () => socket.disconnect().connect();
    const stopWatching = useConnection.subscribe(({online}) => online && reconnect());
    // A phone cuts the socket in the background, where the backoff's timer stands still.
    const stopWaking = onForeground(() => socket.connected || reconnect());

    close = () => {
      clearTimeout(retry);
      stopWatching();
      stopWaking();
      socket.disconnect();
    };
  }

  return {register, onMessage, unregister: () => close?.()};
}
