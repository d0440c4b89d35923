import {useEffect, useEffectEvent, useRef} from 'react';
import Pad from 'signature_pad';
import {signatureColors} from '../theme/colors';
import {isSignature} from '../utils/ink';
import {pngBase64} from '../utils/png';
import type {SignaturePadProps} from './SignaturePad';

const PIXELS_PER_POINT = 2;
export const MAX_PAD_WIDTH = 1200 / PIXELS_PER_POINT;

const FILL = {width: '100%', height: '100%'};

const GREY_STEP = 85;

/** One pixel to a point, in four greys. That is a sixth of the canvas's own PNG, so a full van fits in local storage. */
function smallPng(canvas: HTMLCanvasElement): string {
  const [width, height] = [canvas.clientWidth, canvas.clientHeight];
  const small = Object.assign(document.createElement('canvas'), {width, height});
  const context = small.getContext('2d')!;
  context.drawImage(canvas, 0, 0, width, height);
  const pixels = context.getImageData(0, 0, width, height);
  const {data} = pixels;
  for (let at = 0; at < data.length; at += 4) data.fill(Math.round(data[at]! / GREY_STEP) * GREY_STEP, at, at + 3);
  context.putImageData(pixels, 0, 0);
  return pngBase64(small.toDataURL());
}

export function SignaturePad({onStrokeStart, onChange}: SignaturePadProps) {
  const element = useRef<HTMLCanvasElement>(null);
  const started = useEffectEvent(onStrokeStart);
  const changed = useEffectEvent(onChange);

  useEffect(() => {
    const canvas = element.current!;
    const pad = new Pad(canvas, {penColor: signatureColors.ink, backgroundColor: signatureColors.paper, minWidth: 1});
    pad.addEventListener('beginStroke', () => started());
    pad.addEventListener('endStroke', () => isSignature(pad.toData()) && changed(smallPng(canvas)));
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
