import fc from 'fast-check';
import {expect, test} from 'vitest';
import {canDo, ORDER_STATUSES, ORDER_TYPES, orderSteps, ROLES, stageOf, statusAfter} from '../src';

fc.configureGlobal({seed: 2027, numRuns: 1000});

const ACTIONS = Object.keys(orderSteps.sales);
const order = fc.record({
  type: fc.constantFrom(...ORDER_TYPES),
  status: fc.constantFrom(...ORDER_STATUSES),
  parentOrderId: fc.constantFrom(null, 'parent'),
  acceptedAt: fc.constantFrom(null, '2027-01-05'),
  stoppedAt: fc.constant(null),
});
const allowed = state => ACTIONS.filter(action => ROLES.some(role => canDo(action, state, role)));

test('no step moves a status back', () => {
  fc.assert(
    fc.property(order, fc.constantFrom(...ACTIONS), (state, action) => {
      expect(ORDER_STATUSES.indexOf(statusAfter(action, state))).toBeGreaterThanOrEqual(
        ORDER_STATUSES.indexOf(state.status),
      );
    }),
  );
});

test('an order on a working list can be cancelled while placed, and stopped after that', () => {
  fc.assert(
    fc.property(order, state => {
      fc.pre(stageOf(state) !== null && (state.type === 'sales' || stageOf(state) === 'to_check'));
      const endings = allowed(state).filter(action => action === 'cancel' || action === 'stop');
      expect(endings).toEqual([state.status === 'placed' ? 'cancel' : 'stop']);
    }),
  );
});

test('a stopped order is on no list and takes no step', () => {
  fc.assert(
    fc.property(order, state => {
      const stopped = {...state, stoppedAt: '2027-01-05'};
      expect([stageOf(stopped), allowed(stopped)]).toEqual([null, []]);
    }),
  );
});

test('a driver can reconcile from assigned on, without the steps between', () => {
  const sales = {type: 'sales', parentOrderId: null, acceptedAt: null, stoppedAt: null};
  const deliverable = ORDER_STATUSES.filter(status => canDo('deliver', {...sales, status}, 'driver'));
  expect(deliverable).toEqual(['assigned', 'accepted', 'in_transit']);
});
