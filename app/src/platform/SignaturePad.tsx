import {useRef} from 'react';
import {PixelRatio} from 'react-native';
import SignatureCanvas, {type SignatureViewRef} from 'react-native-signature-canvas';
import {signatureColors} from '../theme/colors';
import {pngBase64} from '../utils/png';

export interface SignaturePadProps {
  onStrokeStart: () => void;
  /** The whole drawing after each stroke, as a PNG in base64. To clear the pad, change its `key`. */
  onChange: (image: string) => void;
}

/** The canvas has the screen's own pixels, and the server takes 1200 across. */
export const MAX_PAD_WIDTH = Math.floor(1200 / PixelRatio.get());

const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body {border: none; box-shadow: none; bottom: 0}
  .m-signature-pad--body canvas {box-shadow: none; touch-action: none}
  .m-signature-pad--footer, img {display: none}`;

export function SignaturePad({onStrokeStart, onChange}: SignaturePadProps) {
  const canvas = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={canvas}
      nestedScrollEnabled
      webStyle={BARE_CANVAS}
      penColor={signatureColors.ink}
      backgroundColor={signatureColors.paper}
      minWidth={1}
      onBegin={onStrokeStart}
      onEnd={() => canvas.current?.readSignature()}
      onOK={uri => onChange(pngBase64(uri))}
    />
  );
}
