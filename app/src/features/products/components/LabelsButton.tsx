import {useState} from 'react';
import {Button, IconButton} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {LabelSheet} from './LabelSheet';

/** A button on one product's card, or an icon in the top bar of the whole list. */
export function LabelsButton({productId}: {productId?: string}) {
  const t = useStrings('documents');
  const [open, setOpen] = useState(false);
  const button = {icon: 'print', label: t('labels.title'), onPress: () => setOpen(true)} as const;
  return (
    <>
      {productId ? <Button variant="plain" {...button} /> : <IconButton tone="onFill" {...button} />}
      {open && <LabelSheet productId={productId} onClose={() => setOpen(false)} />}
    </>
  );
}
