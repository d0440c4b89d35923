import {useState, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {IconButton, Text} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {CodeCamera} from '../../../platform/camera/CodeCamera';
import type {CodeCameraProps} from '../../../platform/camera/types';
import {radius, space, themedStyles} from '../../../theme';
import {useKeyboardOpen} from '../../../utils/useKeyboardOpen';

interface ViewfinderProps extends Omit<CodeCameraProps, 'torch'> {
  running: boolean;
  compact?: boolean;
  hint: string;
  notice: ReactNode;
  onTypeInstead: () => void;
}

const COMPACT_SHARE = 0.25;
const COMPACT_MIN_HEIGHT = 168;

export function Viewfinder({running, compact, hint, notice, onTypeInstead, onCode, onFailure}: ViewfinderProps) {
  const t = useStrings('scanning');
  const styles = useStyles();
  const [torch, setTorch] = useState(false);
  const openHeight = Math.max(COMPACT_MIN_HEIGHT, useWindowDimensions().height * COMPACT_SHARE);
  // The lines need the room while a count is typed, and a camera that cannot be seen must not count.
  const folded = useKeyboardOpen() && compact;
  const height = folded ? 0 : openHeight;
  return (
    <View style={[styles.view, compact ? {height} : styles.fill]}>
      {running && <CodeCamera torch={torch} onCode={code => folded || onCode(code)} onFailure={onFailure} />}
      <View style={[styles.aim, compact && styles.compactAim]}>
        <View style={[styles.frame, compact ? styles.fill : styles.square]} />
      </View>
      <View style={styles.tools}>
        <IconButton
          icon={torch ? 'flashlight-off' : 'flashlight-on'}
          tone="onFill"
          label={t(torch ? 'camera.torchOff' : 'camera.torchOn')}
          onPress={() => setTorch(!torch)}
          style={styles.tool}
        />
        <IconButton icon="keyboard" tone="onFill" label={t('entry.open')} onPress={onTypeInstead} style={styles.tool} />
      </View>
      <View style={[styles.foot, !compact && styles.raisedFoot]}>
        {notice ?? (
          <Text size="small" tone="onFill" align="center" style={styles.hint}>
            {hint}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  view: {backgroundColor: colors.viewfinder, overflow: 'hidden'},
  fill: {flex: 1},
  aim: {flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 64},
  compactAim: {paddingTop: space.lg, paddingBottom: 68},
  frame: {width: '100%', maxWidth: 320, borderWidth: 3, borderRadius: radius.card, borderColor: colors.viewfinderFrame},
  square: {aspectRatio: 1, maxHeight: '55%'},
  tools: {position: 'absolute', top: space.sm, right: space.sm, gap: space.xs},
  tool: {borderRadius: radius.round, backgroundColor: colors.viewfinder},
  foot: {position: 'absolute', left: space.md, right: space.md, bottom: space.sm},
  raisedFoot: {bottom: 32},
  hint: {
    alignSelf: 'center',
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.viewfinder,
  },
}));
