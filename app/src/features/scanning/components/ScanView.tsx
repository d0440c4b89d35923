import {useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useCameraAccess} from '../../../platform/camera/useCameraAccess';
import type {HardwareScannerProps} from '../../../platform/hardwareScanner/types';
import {space, themedStyles} from '../../../theme';
import {CameraRefused} from './CameraRefused';
import {CodeEntry} from './CodeEntry';
import {KeyboardScans} from './KeyboardScans';
import {Viewfinder} from './Viewfinder';

interface ScanViewProps extends HardwareScannerProps {
  /** Called once for each showing to the camera, each scan of a hardware scanner, and each typed code. */
  onCode: (code: string) => void;
  /** What to point the camera at. */
  hint: string;
  /** What came of the last scan. */
  notice?: ReactNode;
  /** False while another screen lies on top: the camera is let go. */
  active?: boolean;
  /** Ignores codes, but keeps watching, so that one held in view does not count again afterwards. */
  paused?: boolean;
  /** A strip above a list. Otherwise the view fills its parent. */
  compact?: boolean;
}

/** The three ways to give a code: the camera, a hardware scanner and the keyboard. */
export function ScanView({onCode, onKey, hint, notice, active = true, paused, compact}: ScanViewProps) {
  const t = useStrings('scanning');
  const styles = useStyles();
  const {access, ask, markUnavailable} = useCameraAccess();
  const [typing, setTyping] = useState(false);
  const refusal = access === 'denied' || access === 'unavailable' ? access : null;

  const entry = (
    <View style={[styles.entry, compact && refusal && styles.tight]}>
      {refusal && compact && <CameraRefused compact reason={refusal} onRetry={ask} />}
      <CodeEntry onCode={onCode} autoFocus={typing} />
      {notice}
      {!refusal && (
        <Button variant="plain" icon="photo-camera" label={t('camera.use')} onPress={() => setTyping(false)} />
      )}
    </View>
  );
  const withoutCamera = compact ? (
    entry
  ) : (
    <ScrollView keyboardShouldPersistTaps="handled">
      {entry}
      {refusal && <CameraRefused reason={refusal} onRetry={ask} />}
    </ScrollView>
  );

  return (
    <>
      {active && !paused && <KeyboardScans onCode={onCode} onKey={onKey} />}
      {refusal || typing ? (
        withoutCamera
      ) : (
        <Viewfinder
          running={active && access === 'granted'}
          compact={compact}
          hint={hint}
          notice={notice}
          onCode={code => paused || onCode(code)}
          onFailure={markUnavailable}
          onTypeInstead={() => setTyping(true)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  entry: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  tight: {paddingTop: 0, gap: space.xs},
}));
