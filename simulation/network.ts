import type {DoorPaymentInput, Order, ReturnInput, SignedDeliveryInput, UnbookedWorkInput} from '@wdm/domain';
import assert from 'node:assert/strict';
import type {Answer} from '../app/src/services/queue/createQueue';
import type {QueueRequest} from '../app/src/services/queue/requests';
import {sendRequest} from './wire';
import {cents, type World} from './world';

export type Transport = (request: QueueRequest) => Promise<Answer>;

const failure = (status: number | null): Answer => ({failure: {status, code: 'unexpected', message: '', params: {}}});

function tellModelOfMoney(world: World, amount: string, isUnbooked: boolean) {
  const [taking, now] = [world.takings.get(cents(amount))!, world.warehouse.now()];
  const order = world.orderOf(taking.orderId);
  if (isUnbooked) taking.unbookedAt ??= now;
  else if (order.drivers.includes(taking.driverId)) world.model.takeMoney(taking, order.placedAt, now);
}

/** The model learns what arrived from the signer's name, the reason or the amount, never from the idempotency key. */
function tellModel(world: World, request: QueueRequest, token: string) {
  const {model, signings, handbacks, warehouse} = world;
  const {payment, amount = payment?.amount} = request.body as Partial<UnbookedWorkInput & DoorPaymentInput>;
  if (amount) return tellModelOfMoney(world, amount, Boolean(payment));
  if (request.route === 'keepUnbookedWork') {
    const {signature, goods} = request.body as UnbookedWorkInput;
    (signings.get(signature?.signerName ?? '') ?? handbacks.get(goods[0]?.reason ?? ''))!.unbooked = true;
    return;
  }
  const sentBy = token === warehouse.managerToken() ? 'manager' : 'driver';
  const {signerName = '', lines} = request.body as Partial<SignedDeliveryInput> & Partial<ReturnInput>;
  const signing = signings.get(signerName);
  if (signing) model.signingArrives(signing, warehouse.now(), sentBy);
  const handback = handbacks.get(lines?.[0]?.reason ?? '');
  if (handback) model.handbackArrives(handback, sentBy);
}

async function arrive(world: World, token: string, request: QueueRequest): Promise<Answer> {
  const {warehouse} = world;
  tellModel(world, request, token);
  const sending = () => sendRequest(warehouse.url(), token, request);
  const [answer] = await Promise.all([sending(), world.happens('request repeated at once', 0.08) && sending()]);
  if ('failure' in answer) assert.ok(Number(answer.failure.status) < 500, answer.failure.message);
  else if ((answer.response as Order).id === request.params.id) {
    world.versionOf(answer.response as Order);
  }
  const {id, followUp} = world.orderOf(request.params.id);
  if (followUp?.id === '') world.learnFollowUp(await warehouse.manager().getOrder({params: {id}}));
  return answer;
}

/** A mobile network: it loses requests and answers, and delivers some twice or very late. */
export function createNetwork(world: World) {
  const stragglers: (() => Promise<Answer>)[] = [];
  return {
    async send(token: string, request: QueueRequest): Promise<Answer> {
      if (world.happens('request lost', 0.12)) return failure(null);
      if (world.happens('server busy', 0.06)) return failure(world.dice.pick([408, 429, 500, 503]));
      if (world.happens('token ended', 0.02)) return sendRequest(world.warehouse.url(), 'ended', request);
      if (world.happens('request held up', 0.05)) {
        stragglers.push(() => arrive(world, token, request));
        return failure(null);
      }
      const answer = await arrive(world, token, request);
      return world.happens('answer lost', 0.15) ? failure(world.dice.pick([null, 502])) : answer;
    },

    /** A restore ends the sign-ins that they were sent with. */
    dropStragglers: () => stragglers.splice(0),

    async deliverStragglers() {
      for (const deliver of stragglers.splice(0)) await deliver();
    },
  };
}
