import {useEffect, useEffectEvent, useRef} from 'react';
import Pad from 'signature_pad';
import {signatureColors} from '../theme/colors';
import {pngBase64} from '../utils/png';
import type {SignaturePadProps} from './SignaturePad';

const PIXELS_PER_POINT = 2;
export const MAX_PAD_WIDTH = 1200 / PIXELS_PER_POINT;

const FILL = {width: '100%', height: '100%'};

export function SignaturePad({onStrokeStart, onChange}: SignaturePadProps) {
  const element = useRef<HTMLCanvasElement>(null);
  const started = useEffectEvent(onStrokeStart);
  const changed = useEffectEvent(onChange);

  useEffect(() => {
    const canvas = element.current!;
    const pad = new Pad(canvas, {penColor: signatureColors.ink, backgroundColor: signatureColors.paper, minWidth: 1});
    pad.addEventListener('beginStroke', () => started());
    pad.addEventListener('endStroke', () => changed(pngBase64(pad.toDataURL())));
    const resizing = new ResizeObserver(() => {
      canvas.width = canvas.clientWidth * PIXELS_PER_POINT;
      canvas.height = canvas.clientHeight * PIXELS_PER_POINT;
      canvas.getContext('2d')?.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
      pad.redraw();
    });
    resizing.observe(canvas);
    return () => {
      resizing.disconnect();
      pad.off();
    };
  }, []);

  return <canvas ref={element} style={FILL} />;
}
