import type {Order, Role, User} from '@wdm/domain';
import axios from 'axios';
import {requestFor, type ApiInput, type ApiResponse, type RouteName} from '../src/services/api';
import {sendOverHttp} from './sendOverHttp';

export interface Account {
  user: User;
  token: string;
  password: string;
}

/** What `server.mts` made for this test alone. */
export const business = {} as Record<Role, Account> & Record<'order' | 'delivered' | 'purchase', Order> & {url: string};

beforeEach(async () => {
  const {body} = await sendOverHttp({method: 'POST', url: String(process.env.NEW_BUSINESS_URL)});
  Object.assign(business, JSON.parse(body.toString()));
});

/** A request from another device, which has a signal whatever the phone has. */
export async function callAs<Name extends RouteName>(role: Role, name: Name, input: ApiInput<Name>) {
  const request = requestFor(name, input);
  const {status, body} = await sendOverHttp({
    method: request.method,
    url: business.url + axios.getUri(request),
    headers: {authorization: `Bearer ${business[role].token}`, 'content-type': 'application/json'},
    body: JSON.stringify(request.data),
  });
  if (status !== 200) throw new Error(body.toString());
  return JSON.parse(body.toString()) as ApiResponse<Name>;
}
