import type {OrderLine} from '@wdm/domain';
import {useState} from 'react';
import {PagedList, Sheet} from '../../../components/common';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {GoodsRow} from './GoodsRow';

/** Lets the signer read every line without leaving the pad. */
export function SignedGoodsButton({lines, qtyOf}: {lines: OrderLine[]; qtyOf: (line: OrderLine) => string}) {
  const t = useStrings('deliveries');
  const [open, setOpen] = useState(false);
  const title = t('signingFor');
  return (
    <>
      <Button variant="plain" label={t('goods')} onPress={() => setOpen(true)} />
      <Sheet fill visible={open} title={title} onClose={() => setOpen(false)}>
        <PagedList
          look="rows"
          source={{items: lines}}
          renderItem={line => <GoodsRow line={{...line, qtyDelivered: qtyOf(line)}} />}
          empty={{icon: 'list', title}}
        />
      </Sheet>
    </>
  );
}
