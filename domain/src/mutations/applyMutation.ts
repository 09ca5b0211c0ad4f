import type {
  Mutation,
  MutationContext,
  MutationResult,
  MutationType,
} from '../types/mutation';
import {createCustomer, updateCustomer} from './customers';
import {appendDrawerEvent} from './drawer';
import {createExpense, voidExpense} from './expenses';
import type {MutationHandler} from './handler';
import {correctOrder} from './orderCorrection';
import {createOrder} from './orderCreation';
import {recordOpenedMessage, updateOrder} from './orderDetails';
import {changeStatus, voidOrder} from './orderStatus';
import {
  createPayment,
  createRefund,
  reversePayment,
  splitPayment,
} from './payments';
import {MutationRejection} from './rejection';

const HANDLERS: {[Type in MutationType]: MutationHandler<Type>} = {
  'customer.create': createCustomer,
  'customer.update': updateCustomer,
  'order.create': createOrder,
  'order.update': updateOrder,
  'order.void': voidOrder,
  'order.correct': correctOrder,
  'status.change': changeStatus,
  'message.open': recordOpenedMessage,
  'payment.create': createPayment,
  'payment.split': splitPayment,
  'payment.reverse': reversePayment,
  'refund.create': createRefund,
  'expense.create': createExpense,
  'expense.void': voidExpense,
  'drawer.open': appendDrawerEvent,
  'drawer.cashIn': appendDrawerEvent,
  'drawer.cashOut': appendDrawerEvent,
  'drawer.close': appendDrawerEvent,
};

export const MUTATION_TYPES = Object.keys(HANDLERS) as MutationType[];

/**
 * The single definition of a mutation's effect, for the phone and the server.
 * It is pure, and returns no changes when the effect is already present.
 * The caller guarantees the mutation's shape, lowercase UUIDs and canonical
 * timestamps; the business rules and the uploader's permission are checked here.
 */
export function applyMutation<Type extends MutationType>(
  mutation: Mutation<Type>,
  context: MutationContext,
): MutationResult {
  try {
    const changes = HANDLERS[mutation.type](mutation, context);
    return {
      applied: true,
      changes: {
        services: [],
        customers: [],
        orders: [],
        expenses: [],
        drawerEvents: [],
        ...changes,
      },
    };
  } catch (error) {
    if (error instanceof MutationRejection) {
      return {
        applied: false,
        errorCode: error.errorCode,
        message: error.message,
      };
    }
    throw error;
  }
}
