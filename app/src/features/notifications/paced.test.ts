import {paced} from './paced';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a stream of events runs the work ever less often, and once more after the last; a lone event is quick again', () => {
  const work = jest.fn();
  const {ask} = paced(work);
  for (let event = 0; event < 200; event++) {
    ask();
    jest.advanceTimersByTime(50);
  }
  expect(work).toHaveBeenCalledTimes(6);
  jest.advanceTimersByTime(5000);
  expect(work).toHaveBeenCalledTimes(7);

  ask();
  jest.advanceTimersByTime(200);
  expect(work).toHaveBeenCalledTimes(8);
});
