import {formatQty, languages} from '@wdm/domain';
import {View} from 'react-native';
import {Button, Column, Icon, Row, Text, Touchable} from '../../../components/ui';
import {useLocale, useStrings} from '../../../i18n';
import {useFormat} from '../../../store/settings';
import {BAR_TEXT_SCALE, radius, space, themedStyles, TOUCH_TARGET} from '../../../theme';
import {readPadEntry, type PadEntry} from '../count/padEntry';

interface CountPadProps {
  entry: PadEntry;
  onKey: (key: string) => void;
  onDone: () => void;
  onNext?: () => void;
}

const COMPACT = {maxFontSizeMultiplier: BAR_TEXT_SCALE};

/**
 * The system's keyboard cannot do this job: it covers the camera, a browser will not open it without a tap,
 * and a phone hides it while a scanner is connected.
 */
export function CountPad({entry, onKey, onDone, onNext}: CountPadProps) {
  const t = useStrings('scanning');
  const tc = useStrings('common');
  const styles = useStyles();
  const {point} = languages[useLocale()].marks;
  const rows = [[...'123', 'Backspace'], [...'456', point], [...'7890']];
  return (
    <Column gap="xs">
      <Row wrap={false}>
        <Display entry={entry} />
        <Button variant={onNext ? 'plain' : 'primary'} label={tc('done')} onPress={onDone} />
        {onNext && <Button repeats label={t('pad.next')} onPress={onNext} />}
      </Row>
      {rows.map(keys => (
        <Row key={keys[0]} gap="xs" wrap={false}>
          {keys.map(key => (
            <Touchable
              key={key}
              repeats
              aria-label={key === 'Backspace' ? t('pad.delete') : key === point ? t('pad.point') : key}
              onPress={() => onKey(key)}
              style={styles.key}>
              {key === 'Backspace' ? (
                <Icon name="backspace" size={20} tone="muted" />
              ) : (
                <Text {...COMPACT} size="title" weight="medium">
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

function Display({entry}: {entry: PadEntry}) {
  const t = useStrings('scanning');
  const format = useFormat();
  const styles = useStyles();
  const reading = readPadEntry(entry, useLocale());
  const {line, text, each, scans} = entry;
  const question =
    each === undefined
      ? t('pad.count', {unit: line.unit})
      : t('pad.times', {qty: format.qty(formatQty(each), line.unit)});
  return (
    <View aria-live="polite" style={styles.display}>
      <Text {...COMPACT} size="caption" tone={reading.problem ? 'danger' : 'muted'} numberOfLines={1}>
        {reading.problem ? t(`pad.${reading.problem}`) : question}
      </Text>
      <Text size="display" weight="bold" tone={reading.problem ? 'danger' : text ? 'text' : 'muted'} numberOfLines={1}>
        {text || String(scans ?? '–')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  display: {flex: 1, minWidth: 0, paddingLeft: space.xs},
  key: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.bubble,
  },
}));
