import type {ReactNode} from 'react';
import {Sheet} from '../../../components/common';
import {useStrings} from '../../../i18n';
import {useScanFeedback} from '../useScanFeedback';
import {ScanView} from './ScanView';

interface ScanSheetProps {
  visible?: boolean;
  onClose: () => void;
  /** Gets each code as it was read. Answer false for one that was of no use, and it sounds wrong, or null for no sound. */
  onCode: (code: string) => unknown;
  footer?: ReactNode;
}

/** Scans codes for a form. It stays open until its owner closes it. */
export function ScanSheet({onCode, ...sheet}: ScanSheetProps) {
  const t = useStrings('scanning');
  return (
    <Sheet fill title={t('sheetTitle')} {...sheet}>
      <SheetScanner onCode={onCode} />
    </Sheet>
  );
}

function SheetScanner({onCode}: Pick<ScanSheetProps, 'onCode'>) {
  const t = useStrings('scanning');
  const signal = useScanFeedback();
  return (
    <ScanView
      hint={t('hint.goods')}
      onCode={async code => {
        const answer = await onCode(code);
        if (answer !== null) signal(answer === false ? 'wrong' : 'counted');
      }}
    />
  );
}
