import {messageChannel, type Notifier, type NotifierMessage} from './Notifier';

/** For tests: plays `script` to whoever registers, and further messages through `send`. */
export function createScriptedNotifier(script: NotifierMessage[] = []) {
  const {emit, onMessage} = messageChannel();
  let userId: string | null = null;
  const notifier: Notifier = {
    register(id) {
      userId = id;
      script.forEach(emit);
    },
    onMessage,
    unregister() {
      userId = null;
    },
  };
  return {...notifier, send: emit, registeredUser: () => userId};
}
