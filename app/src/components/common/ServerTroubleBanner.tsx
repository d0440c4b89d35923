import {useQuery} from '@tanstack/react-query';
import type {Trouble} from '@wdm/domain';
import {useState} from 'react';
import {useStrings} from '../../i18n';
import {apiQuery} from '../../services/queries';
import {useFormat} from '../../store/settings';
import {Banner, Column, Remark, Text} from '../ui';
import {Sheet} from './Sheet';

const ASK_EVERY_MS = 60_000;

function TroubleDetails({kind, since, detail}: Trouble) {
  const t = useStrings('serverTrouble');
  const format = useFormat();
  return (
    <Column gap="xs">
      <Text weight="bold">{t(`${kind}.title`)}</Text>
      <Text>{t(`${kind}.effect`)}</Text>
      <Remark icon="schedule" tone="danger" text={t('since', {time: format.dateTime(since)})} />
      <Text selectable size="small" tone="muted">
        {detail}
      </Text>
    </Column>
  );
}

/** For managers, since nobody reads a server's log. It asks by the clock, and not again after every order. */
export function ServerTroubleBanner() {
  const t = useStrings('serverTrouble');
  const [open, setOpen] = useState(false);
  const {data} = useQuery({
    ...apiQuery('getServerStatus', {}),
    staleTime: 'static',
    refetchInterval: ASK_EVERY_MS,
    persister: undefined,
  });
  const worst = data?.troubles[0];
  if (!worst) return null;
  return (
    <>
      <Banner
        flush
        kind={worst.kind === 'disk' ? 'warning' : 'danger'}
        text={t(`${worst.kind}.title`)}
        action={{label: t('details'), onPress: () => setOpen(true)}}
      />
      <Sheet visible={open} title={t('title')} onClose={() => setOpen(false)}>
        <Text tone="muted">{t('hint')}</Text>
        {data.troubles.map(trouble => (
          <TroubleDetails key={trouble.kind} {...trouble} />
        ))}
      </Sheet>
    </>
  );
}
