import type {Locale} from '@wdm/domain';
import {callApi, http, requestFor, type ApiInput} from '../../services/api';
import {storedText} from '../../services/storedValues';
import {noteRestore, startSession} from '../../store/session';

// Opens nothing. It only tells the server that a stranger's wrong guesses did not come from this device.
const lastDeviceKey = storedText('deviceKey');

/** A language chosen on the sign-in screen becomes the account's. Otherwise the account's own applies. */
export async function signIn(body: ApiInput<'login'>['body'], locale?: Locale) {
  const lastKey = await lastDeviceKey.read();
  const {accessToken, deviceKey, user, restore} = await callApi('login', {body: {...body, deviceKey: lastKey}});
  await lastDeviceKey.write(deviceKey);
  if (restore) await noteRestore(restore.id);
  if (!locale || locale === user.locale) return startSession(accessToken, user);
  const headers = {Authorization: `Bearer ${accessToken}`};
  const updated = await http.request({...requestFor('updateMe', {body: {locale}}), headers});
  await startSession(accessToken, updated.data);
}
