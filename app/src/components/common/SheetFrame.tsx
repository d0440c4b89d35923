import {createContext, use, type ReactNode} from 'react';
import {KeyboardAvoidingView, Pressable, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStrings} from '../../i18n';
import {SheetWindow} from '../../platform/SheetWindow';
import {BAR_TEXT_SCALE, FOOTER_TEXT_SCALE, radius, space, themedStyles, useIsDesk} from '../../theme';
import {Column, IconButton, MAX_TEXT_SCALE, Row, SlideIn, Text, TextCeiling} from '../ui';
import {useGuardedPress} from '../ui/useGuardedPress';
import {DoubtBanner} from './DoubtBanner';
import {FormScroll} from './FormScroll';

/** True where a frame needs no window of its own to cover everything. */
export const Topmost = createContext(false);

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** A tall sheet whose content brings its own scrolling and padding, such as a list. */
  fill?: boolean;
  overlay?: ReactNode;
}

export function SheetFrame({title, onClose, children, footer, fill, overlay}: SheetFrameProps) {
  const t = useStrings('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  return (
    <SheetWindow label={title} topmost={use(Topmost)} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, isDesk && styles.centred, {paddingTop: insets.top + space.xl}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={useGuardedPress({onPress: onClose})}
          style={StyleSheet.absoluteFill}
        />
        <SlideIn
          from={120}
          style={[
            styles.sheet,
            fill && (isDesk ? styles.tall : styles.fill),
            isDesk && styles.dialog,
            {paddingBottom: insets.bottom},
          ]}>
          <Row style={styles.header}>
            <Text
              grow
              role="heading"
              size="title"
              weight="bold"
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" tone="muted" label={t('close')} onPress={onClose} />
          </Row>
          <DoubtBanner />
          <TextCeiling value={MAX_TEXT_SCALE}>
            {fill ? (
              children
            ) : (
              <FormScroll tabIndex={0} contentContainerStyle={styles.content}>
                {children}
              </FormScroll>
            )}
          </TextCeiling>
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              <TextCeiling value={FOOTER_TEXT_SCALE}>{footer}</TextCeiling>
            </Column>
          ) : null}
        </SlideIn>
      </KeyboardAvoidingView>
      {overlay}
    </SheetWindow>
  );
}

const useStyles = themedStyles(colors => ({
  backdrop: {flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.backdrop},
  centred: {justifyContent: 'center'},
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  dialog: {borderRadius: radius.bar, borderWidth: 1, borderColor: colors.border},
  tall: {height: 640},
  // The top stays put as the keyboard comes and goes, so a signature pad never moves under the finger.
  fill: {flex: 1},
  header: {paddingLeft: space.lg, padding: space.sm},
  title: {paddingVertical: space.sm},
  content: {gap: space.md, padding: space.lg, paddingTop: 0},
  footer: {padding: space.lg, paddingTop: space.xs},
}));
