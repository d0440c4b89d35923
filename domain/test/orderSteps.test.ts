import {expect, test} from 'vitest';
import {canDo, ORDER_STATUSES, ROLES, rolesFor, stageOf, statusAfter, takeStep} from '../src';

const ACTIONS =
  `edit place approveCredit acknowledge cancel amend check planDriver assign reschedule stop resume accept start
  attempt deliver return resolve reject correct`.split(/\s+/);

const orderIn = (type, status, fields = {}) => ({
  type,
  status,
  parentOrderId: null,
  stoppedAt: null,
  acceptedAt: null,
  checkedAt: null,
  deliveredAt: null,
  driverId: null,
  revision: 1,
  failedAttempts: 0,
  dueDate: '2027-01-06',
  ...fields,
});

/** Each status that takes any step, as "working list: step step>new status". */
const tableOf = type =>
  Object.fromEntries(
    ORDER_STATUSES.flatMap(status => {
      const order = orderIn(type, status);
      const steps = ACTIONS.flatMap(action => {
        const next = statusAfter(action, order);
        return next === null ? [] : next === status ? action : `${action}>${next}`;
      });
      return steps.length > 0 ? [[status, `${stageOf(order)}: ${steps.join(' ')}`]] : [];
    }),
  );

test('a sale takes exactly these steps', () => {
  expect(tableOf('sales')).toEqual({
    draft: 'null: edit place>placed cancel>cancelled',
    placed:
      'to_check: approveCredit acknowledge>acknowledged cancel>cancelled amend check>checked planDriver reschedule',
    acknowledged: 'to_check: approveCredit amend check>checked planDriver reschedule stop',
    checked: 'to_assign: approveCredit amend assign>assigned reschedule stop correct',
    assigned:
      'on_the_road: approveCredit amend assign reschedule stop accept>accepted attempt deliver>delivered correct',
    accepted:
      'on_the_road: approveCredit amend assign reschedule stop accept start>in_transit attempt deliver>delivered correct',
    in_transit: 'on_the_road: approveCredit amend assign reschedule stop accept attempt deliver>delivered correct',
    delivered: 'null: return correct',
  });
});

test('a purchase and a return take exactly these steps', () => {
  expect(tableOf('purchase')).toEqual({
    draft: 'null: edit place>placed cancel>cancelled',
    placed: 'to_check: acknowledge>acknowledged cancel>cancelled amend check>checked reschedule',
    acknowledged: 'to_check: acknowledge amend check>checked reschedule stop',
    checked: 'null: correct',
  });
  expect(tableOf('return')).toEqual({placed: 'null: resolve>checked reject>cancelled'});
});

test('every other step than these is the manager’s alone', () => {
  const sharedSteps = type =>
    ACTIONS.map(action => `${action} ${rolesFor(action, type)}`).filter(step => !step.endsWith(' manager'));
  expect(sharedSteps('sales')).toEqual([
    'edit customer,manager',
    'place customer,manager',
    'cancel customer,manager',
    'accept driver',
    'start driver',
    'attempt driver',
    'deliver driver',
    'return driver,manager',
  ]);
  expect([sharedSteps('purchase'), sharedSteps('return')]).toEqual([['acknowledge supplier,manager'], []]);
});

test('a stopped order is on no list, and can only be resumed or corrected', () => {
  const stopped = orderIn('sales', 'accepted', {stoppedAt: '2027-01-05'});
  expect(stageOf(stopped)).toBeNull();
  expect(ACTIONS.filter(action => ROLES.some(role => canDo(action, stopped, role)))).toEqual(['resume', 'correct']);
});

test('a new driver must accept again, and the status stays', () => {
  const onTheRoad = orderIn('sales', 'in_transit', {driverId: 'first', acceptedAt: '2027-01-05'});
  const reassigned = {...onTheRoad, ...takeStep(onTheRoad, {action: 'assign', driverId: 'second'})};
  expect(reassigned).toMatchObject({status: 'in_transit', driverId: 'second', acceptedAt: null, revision: 2});
  expect([canDo('accept', onTheRoad, 'driver'), canDo('accept', reassigned, 'driver')]).toEqual([false, true]);
});

test('a step that the table lacks is refused', () => {
  expect(() => takeStep(orderIn('sales', 'checked'), {action: 'deliver', at: '2027-01-05'})).toThrow('changed');
});
