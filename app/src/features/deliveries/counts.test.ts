import {proposedCount, signedLine} from './counts';

test('a line that was loaded short is signed for as out of stock, unless all of it turns up', () => {
  const line = {id: 'rice', qtyOrdered: '10', qtyCounted: '8'};
  const count = proposedCount(line);
  expect(signedLine(line, count)).toEqual({
    lineId: 'rice',
    qtyDelivered: '8',
    reason: 'out_of_stock',
    notWanted: false,
  });
  expect(signedLine(line, {...count, qtyDelivered: '10'})).toEqual({lineId: 'rice', qtyDelivered: '10'});
  expect(proposedCount({...line, qtyCounted: '10'})).toEqual({qtyDelivered: '10'});
});
