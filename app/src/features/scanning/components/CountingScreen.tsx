import {useIsFocused} from '@react-navigation/native';
import type {GoodsCode} from '@wdm/domain';
import {useState, type ReactNode} from 'react';
import {useStore} from 'zustand';
import {Screen} from '../../../components/common';
import type {HeaderProps} from '../../../components/common/Headers';
import {Banner, Button, Row} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {useCodeReading, type CodeReading} from '../count/useCodeReading';
import type {Counting} from '../count/useCounting';
import {AttachCodeSheet} from './AttachCodeSheet';
import {CountPad} from './CountPad';
import {ScanView} from './ScanView';

interface CountingScreenProps extends HeaderProps {
  counting: Counting;
  reading: CodeReading;
  /** While a sheet is open or the count is being saved. */
  paused: boolean;
  banner?: ReactNode;
  /** The buttons at the foot, where the pad stands while it is open. */
  actions: ReactNode;
  /** Moves the pad on to another line. */
  onNext?: () => void;
  children: ReactNode;
}

/** The camera above a list of counts, for Order check and for a stocktake. */
export function CountingScreen(props: CountingScreenProps) {
  const {counting, reading, paused, banner, actions, onNext, children, ...header} = props;
  const {tally} = counting;
  const {notice, pad, lastScan} = useStore(counting.store);
  const t = useStrings('scanning');
  const [attaching, setAttaching] = useState<GoodsCode | null>(null);
  const read = useCodeReading(counting, reading, setAttaching);
  const closePad = () => counting.typeCountOf(null);

  /** At a desk, a number typed after a scan needs no tap. */
  function typeKey(key: string) {
    if (key === 'Enter') return (onNext ?? closePad)();
    counting.multiply();
    counting.pressKey(key);
  }

  const footer = pad ? (
    <CountPad entry={pad} onKey={counting.pressKey} onDone={closePad} onNext={onNext} />
  ) : (
    <Row align="stretch">
      {lastScan && <Button large variant="outline" label={t('pad.open')} onPress={counting.multiply} />}
      {actions}
    </Row>
  );
  return (
    <Screen {...header} footer={footer}>
      {banner}
      <ScanView
        compact
        active={useIsFocused()}
        paused={paused || attaching !== null}
        hint={t('hint.goods')}
        notice={notice && <Banner {...notice} maxLines={2} />}
        onCode={read}
        onKey={pad || lastScan ? typeKey : undefined}
      />
      {children}
      {attaching && (
        <AttachCodeSheet
          code={attaching}
          among={[...new Map(tally.lines.map(line => [line.productId, {...line, id: line.productId}])).values()]}
          onAttached={(productId, match) => {
            const [line] = tally.linesOf(productId);
            if (line) counting.count(attaching, {...match, line});
            reading.onReloadCodes();
          }}
          onClose={() => setAttaching(null)}
        />
      )}
    </Screen>
  );
}
