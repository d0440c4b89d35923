import {useMutation} from '@tanstack/react-query';
import type {Routes} from '@wdm/domain';
import type {AxiosResponseTransformer} from 'axios';
import {toast} from '../components/common/toast';
import {translate} from '../i18n';
import {errorText} from '../i18n/errorText';
import {saveAndShare} from '../platform/files';
import {http, requestFor, type ApiInput, type RouteName} from './api';
import {ApiError} from './ApiError';

export type FileRouteName = {[Name in RouteName]: Routes[Name]['response'] extends 'file' ? Name : never}[RouteName];

const TIMEOUT_MS = 120_000;
const FILE_NAME = /filename="([\w.-]+)"/;

// A refusal is JSON, though bytes were asked for.
const bytesOrRefusal: AxiosResponseTransformer = (data, headers) =>
  String(headers['content-type']).includes('json') ? JSON.parse(new TextDecoder().decode(data)) : data;

/** Nothing is written until the whole file has arrived, so a failure keeps any earlier copy. */
async function download<Name extends FileRouteName>(route: Name, input: ApiInput<Name>) {
  const {data, headers} = await http.request<ArrayBuffer>({
    ...requestFor(route, input),
    responseType: 'arraybuffer',
    transformResponse: bytesOrRefusal,
    timeout: TIMEOUT_MS,
  });
  const name = FILE_NAME.exec(String(headers['content-disposition']))?.[1];
  if (!name) throw new ApiError('unexpected', 200, 'The answer is not a file');
  // Android finds no spreadsheet app for a type that carries a charset.
  const mimeType = String(headers['content-type']).replace(/;.*/, '');
  await saveAndShare({name, mimeType, bytes: data});
}

/** Fetches a file when `mutate` is called, saves it, and opens the share sheet. */
export const useDownload = <Name extends FileRouteName>(route: Name) =>
  useMutation({
    mutationFn: (input: ApiInput<Name>) => download(route, input),
    onError: error => toast.error(error instanceof ApiError ? errorText(error) : translate('common', 'fileNotSaved')),
  });
