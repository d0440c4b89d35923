import {useRef, useState} from 'react';
import {PixelRatio} from 'react-native';
import SignatureCanvas, {type SignatureViewRef} from 'react-native-signature-canvas';
import {signatureColors} from '../theme/colors';
import {isSignature} from '../utils/ink';
import {pngBase64} from '../utils/png';

export interface SignaturePadProps {
  onStrokeStart: () => void;
  /** The whole drawing after each stroke, as a PNG in base64, once it is more than dots. To clear the pad, change its `key`. */
  onChange: (image: string) => void;
}

/** The canvas has the screen's own pixels. 1200 across keeps a signature small enough for a weak signal. */
export const MAX_PAD_WIDTH = Math.floor(1200 / PixelRatio.get());

const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body {border: none; box-shadow: none; bottom: 0}
  .m-signature-pad--body canvas {box-shadow: none; touch-action: none}
  .m-signature-pad--footer, img {display: none}`;

export function SignaturePad({onStrokeStart, onChange}: SignaturePadProps) {
  const canvas = useRef<SignatureViewRef>(null);
  // Either system may end the pad's page in the background, as during a call. The new page starts from this.
  const [drawn, setDrawn] = useState('');
  return (
    <SignatureCanvas
      ref={canvas}
      dataURL={drawn}
      webviewProps={{onRenderProcessGone: () => canvas.current?.reinitialize()}}
      nestedScrollEnabled
      webStyle={BARE_CANVAS}
      penColor={signatureColors.ink}
      backgroundColor={signatureColors.paper}
      minWidth={1}
      onBegin={onStrokeStart}
      onEnd={() => canvas.current?.getData()}
      onGetData={strokes => (drawn || isSignature(JSON.parse(strokes))) && canvas.current?.readSignature()}
      onOK={uri => {
        setDrawn(uri);
        onChange(pngBase64(uri));
      }}
    />
  );
}
