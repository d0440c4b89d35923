import type {Locale} from '@wdm/domain';
import {callApi, http, requestFor, type ApiInput} from '../../services/api';
import {startSession} from '../../store/session';

/** A language chosen on the sign-in screen becomes the account's. Otherwise the account's own applies. */
export async function signIn(body: ApiInput<'login'>['body'], locale?: Locale) {
  const {accessToken, user} = await callApi('login', {body});
  if (!locale || locale === user.locale) return startSession(accessToken, user);
  const headers = {Authorization: `Bearer ${accessToken}`};
  const updated = await http.request({...requestFor('updateMe', {body: {locale}}), headers});
  await startSession(accessToken, updated.data);
}
