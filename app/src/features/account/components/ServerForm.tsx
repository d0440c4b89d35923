import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {TextField} from '../../../components/form';
import {Button} from '../../../components/ui';
import {useStrings} from '../../../i18n';
import {chooseServer, useSession} from '../../../store/session';
import {checkServer} from '../serverAddress';

export function ServerForm({onDone}: {onDone: () => void}) {
  const t = useStrings('account');
  const shared = useStrings('common');
  const device = useStrings('device');
  const current = useSession(session => session.serverUrl);
  const [address, setAddress] = useState(current);
  const check = useMutation({
    mutationFn: checkServer,
    onSuccess: async result => {
      if ('problem' in result) return;
      await chooseServer(result.url);
      onDone();
    },
  });
  const connect = () => check.mutate(address);
  const problem = check.data && 'problem' in check.data ? check.data.problem : undefined;
  return (
    <>
      <TextField
        large
        label={t('server.title')}
        hint={t('server.hint')}
        error={problem === 'untrusted' ? device(problem) : problem && t(`server.${problem}`)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={address}
        onChange={setAddress}
        onSubmitEditing={connect}
      />
      <Button large label={t('server.connect')} busy={check.isPending} onPress={connect} />
      {current ? <Button variant="plain" label={shared('cancel')} onPress={onDone} /> : null}
    </>
  );
}
