import {useEffect, useId} from 'react';
import {create} from 'zustand';
import {confirmDiscard} from './confirm';
import {QuestionHost} from './question';
import {SheetFrame, Topmost, type SheetFrameProps} from './SheetFrame';
import {ToastHost} from './toast';

const useLayers = create<{ids: string[]}>(() => ({ids: []}));

/** Questions and toasts live in the topmost layer: an open modal covers the rest, and iOS opens no second one beside it. */
export function Overlays() {
  const id = useId();
  const isTop = useLayers(({ids}) => ids[ids.length - 1] === id);
  useEffect(() => {
    useLayers.setState(({ids}) => ({ids: [...ids, id]}));
    return () => useLayers.setState(({ids}) => ({ids: ids.filter(other => other !== id)}));
  }, [id]);
  if (!isTop) return null;
  return (
    <Topmost value>
      <ToastHost />
      <QuestionHost />
    </Topmost>
  );
}

interface SheetProps extends Omit<SheetFrameProps, 'overlay'> {
  visible?: boolean;
  /** Asks before closing, because something typed would be lost. */
  dirty?: boolean;
}

export function Sheet({visible = true, dirty, onClose, ...frame}: SheetProps) {
  if (!visible) return null;
  const close = async () => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  return <SheetFrame {...frame} onClose={close} overlay={<Overlays />} />;
}
