import {useStrings} from '../../i18n';
import {reasonText} from '../../i18n/reasonText';
import {useFormat} from '../../store/settings';
import {Remark} from '../ui';

interface Reject {
  qty: string;
  reason?: string | null;
  /** Where the remark does not stand on the product's own line. */
  name?: string;
  unit?: string;
}

/** What a receipt did not take, and why. */
export function RejectRemark({qty, reason, name, unit}: Reject) {
  const t = useStrings('scanning');
  const what = t(name ? 'line.rejectedOf' : 'line.rejected', {qty: useFormat().qty(qty, unit), name});
  return <Remark icon="block" tone="danger" text={reason ? `${what}: ${reasonText(reason)}` : what} />;
}
