import {createContext, createElement, use, useId, useLayoutEffect} from 'react';
import {DeviceEventEmitter, Platform, type ModalProps} from 'react-native';

const Presenter = createContext<string | undefined>(undefined);

/** Bottom first. */
const openIds: string[] = [];
const closeRequests = new Map<string, ModalProps['onRequestClose']>();
let isChanging = false;

/** On an iPhone either mistake leaves an invisible layer that takes every touch. */
function checkIosRules(presenter: string | undefined) {
  if (Platform.OS !== 'ios') return;
  if (isChanging) console.error('Two modals opened or closed in the same moment');
  if (openIds.at(-1) !== presenter) console.error('A modal opened or closed beneath or beside another');
  isChanging = true;
  setTimeout(() => (isChanging = false));
}

function OpenModal(props: ModalProps) {
  const id = useId();
  const presenter = use(Presenter);
  useLayoutEffect(() => void closeRequests.set(id, props.onRequestClose));
  useLayoutEffect(() => {
    checkIosRules(presenter);
    openIds.push(id);
    return () => {
      openIds.splice(openIds.indexOf(id), 1);
      checkIosRules(presenter);
    };
  }, [id, presenter]);
  return <Presenter value={id}>{createElement('Modal', props)}</Presenter>;
}

export const Modal = (props: ModalProps) => (props.visible === false ? null : <OpenModal {...props} />);

/** The topmost modal takes the button. The rest of the app hears it only when none is open. */
export function pressAndroidBack() {
  const top = openIds.at(-1);
  if (top) closeRequests.get(top)?.(undefined as never);
  else DeviceEventEmitter.emit('hardwareBackPress');
}
