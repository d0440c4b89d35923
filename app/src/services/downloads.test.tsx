import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {renderHook, waitFor} from '@testing-library/react-native';
import {business, callAs} from '../../test/business';
import {disk, savedDocument, setSignal, sharedFiles} from '../../test/phone';
import {toast} from '../components/common/toast';
import {useSession} from '../store/session';
import {useDownload} from './downloads';

const showError = jest.spyOn(toast, 'error');
const client = new QueryClient({defaultOptions: {mutations: {gcTime: Infinity}}});
const wrapper = props => <QueryClientProvider client={client} {...props} />;

async function download(role, route, input) {
  useSession.setState({serverUrl: business.url, token: business[role].token});
  const {result} = renderHook(() => useDownload(route), {wrapper});
  result.current.mutate(input);
  await waitFor(() => expect(['success', 'error']).toContain(result.current.status), {timeout: 20_000});
}

async function downloadInvoice() {
  const [{id}] = (await callAs('customer', 'listDocuments', {query: {kind: 'invoice'}})).items;
  await download('customer', 'getDocumentPdf', {params: {id}});
}

test('an invoice is saved whole and shared, and a repeat takes its place', async () => {
  await downloadInvoice();
  const paths = [...disk.files.keys()].sort();
  await downloadInvoice();

  const [, {name, type, bytes}] = sharedFiles;
  expect([name.slice(-4), type]).toEqual(['.pdf', 'application/pdf']);
  expect(bytes.toString('latin1')).toMatch(/^%PDF-[^]+%%EOF\s*$/);
  expect(bytes.equals(savedDocument(name))).toBe(true);
  expect([...disk.files.keys()].sort()).toEqual(paths);
  expect(showError).not.toHaveBeenCalled();
});

test.each([
  ['no signal', () => setSignal(false), /no connection/i],
  ['a full disk', () => (disk.isFull = true), /free space/],
])('with %s the failure is shown, and the earlier file stays', async (_, breakIt, message) => {
  await downloadInvoice();
  breakIt();
  await downloadInvoice();
  expect(showError).toHaveBeenCalledWith(expect.stringMatching(message));
  expect(sharedFiles.map(({name, bytes}) => bytes.equals(savedDocument(name)))).toEqual([true]);
});

test('a refusal that arrives as bytes is read, and is not saved as a file', async () => {
  await download('customer', 'getDocumentPdf', {params: {id: business.order.id}});
  expect(showError).toHaveBeenCalledWith(expect.stringMatching(/not found/i));
  expect(disk.files.size).toBe(0);
});

test('a CSV is shared under its bare type, which is what Android matches other apps by', async () => {
  const {today} = business;
  await download('manager', 'exportReport', {query: {table: 'stock', format: 'csv', from: today, to: today}});
  expect(sharedFiles.map(file => file.type)).toEqual(['text/csv']);
});
