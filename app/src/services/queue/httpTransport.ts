import {pngPart} from '../../platform/pngPart';
import {http, requestFor, type ApiInput} from '../api';
import type {ApiError} from '../ApiError';
import type {Answer} from './createQueue';
import type {QueueRequest} from './requests';

// A signature must get through on one bar of signal too.
const UPLOAD_TIMEOUT_MS = 60_000;

function multipart(body: object, image: string): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) {
    if (value !== undefined) form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('image', pngPart(image));
  return form;
}

export async function httpTransport({route, params, body, image, idempotencyKey}: QueueRequest): Promise<Answer> {
  try {
    const {data} = await http.request({
      ...requestFor(route, {params, body} as ApiInput<typeof route>),
      ...(image && {data: multipart(body, image), timeout: UPLOAD_TIMEOUT_MS}),
      headers: {'Idempotency-Key': idempotencyKey},
    });
    return {response: data};
  } catch (error) {
    const {status = null, code, message, params: details} = error as ApiError;
    return {failure: {status, code, message, params: details}};
  }
}
