import {foldRuns} from './foldRuns';

const notice = (id, status, at = '2027-01-05T07:00:00Z') => ({id, status, at});
const assigned = (ids, at) => [...ids].map(id => notice(id, 'assigned', at));
const rows = (notices, ...unfolded) =>
  foldRuns(notices, new Set(unfolded)).map(row => row.notices?.map(({id}) => id).join('') ?? row.id);

test('three or more notices of one step in a row fold, and other news or another morning stays apart', () => {
  const news = [notice('x'), notice('y'), notice('z')];
  const notices = [...assigned('ab'), ...news, ...assigned('cde'), ...assigned('fgh', '2027-01-04T07:00:00Z')];
  expect(rows(notices)).toEqual(['a', 'b', 'x', 'y', 'z', 'cde', 'fgh']);
});

test('an unfolded run shows every notice, and stays so when another joins it', () => {
  expect(rows(assigned('abcd'), 'b')).toEqual(['abcd', 'a', 'b', 'c', 'd']);
});
