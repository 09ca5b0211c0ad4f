import {beforeEach, expect, it} from 'vitest';
import {BRANCH_ID, buildMember, buildMutation, TestShop} from '../../testing';

let shop;
let orderId;

beforeEach(() => {
  shop = new TestShop();
  orderId = shop.createOrder();
});

const changeStatus = toStatus =>
  shop.saveMutation('status.change', {orderId, toStatus});
const voidOrder = () =>
  shop.applyMutation(
    buildMutation('order.void', {orderId, reason: 'Cancelled'}),
  );

it('moves forward by more than one status', () => {
  changeStatus('delivered');
  expect(shop.getOrder(orderId).statusEvents[1]).toMatchObject({
    fromStatus: 'received',
    toStatus: 'delivered',
  });
});

it('keeps the further status when an earlier one arrives late', () => {
  changeStatus('done');
  changeStatus('processing');
  expect(shop.getOrder(orderId).status).toBe('done');
});

it('keeps an order void when its handover arrives late', () => {
  voidOrder();
  changeStatus('delivered');
  expect(shop.getOrder(orderId).status).toBe('void');
});

it('refuses to void a delivered order', () => {
  changeStatus('delivered');
  expect(voidOrder()).toMatchObject({errorCode: 'order_already_delivered'});
});

it('refuses a void uploaded by an employee', () => {
  shop.uploader = buildMember({role: 'employee', branchId: BRANCH_ID});
  expect(voidOrder()).toMatchObject({errorCode: 'forbidden'});
});

it('keeps the rack location through the handover', () => {
  shop.saveMutation('status.change', {
    orderId,
    toStatus: 'done',
    rackLocation: 'B3',
  });
  changeStatus('delivered');
  expect(shop.getOrder(orderId).rackLocation).toBe('B3');
});

it('does not let an edit change the total', () => {
  shop.saveMutation('order.update', {
    orderId,
    changes: {note: 'No starch', total: 1},
  });
  expect(shop.getOrder(orderId)).toMatchObject({
    note: 'No starch',
    total: 50_000,
  });
});
