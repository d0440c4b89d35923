import type {Notification} from '@wdm/domain';

export type NotifierMessage =
  | {event: 'notification.created'; notification: Notification}
  | {event: 'order.status_changed'; orderId: string; status: string}
  | {event: 'order.changed'; orderId: string}
  /** Anything may have been missed, as after a reconnection. */
  | {event: 'resync'};

export type MessageHandler = (message: NotifierMessage) => void;

export interface Notifier {
  register(userId: string): void;
  /** Returns a function that removes the handler. */
  onMessage(handler: MessageHandler): () => void;
  unregister(): void;
}

export function messageChannel() {
  const handlers = new Set<MessageHandler>();
  return {
    emit: (message: NotifierMessage) => handlers.forEach(handler => handler(message)),
    onMessage(handler: MessageHandler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
