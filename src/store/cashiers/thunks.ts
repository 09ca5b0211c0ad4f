import {compareText} from '@kilau/domain';

import {selectServerAddress} from '../preferences/selectors';
import {updatePreferences} from '../preferences/thunks';
import {selectUser} from '../session/selectors';
import {
  removeSuspendedSession,
  resumeSession,
  signOut,
  suspendSession,
} from '../session/thunks';
import type {AppThunk} from '../types';
import {MAX_PIN_ATTEMPT_COUNT} from './pin';
import {listPinUserIds, readPin, removePin, writePin} from './pinStorage';
import {selectHasPin} from './selectors';
import {
  cashierAdditionStarted,
  cashierRemoved,
  cashiersLoaded,
  type Cashier,
} from './slice';

type AsyncThunk<Result = void> = AppThunk<Promise<Result>>;

export type PinResult =
  | {outcome: 'accepted' | 'lockedOut' | 'sessionEnded'}
  | {outcome: 'wrong'; remainingAttemptCount: number};

/** Deletes the PIN and the suspended session, so that only the password works. */
export const removeCashier =
  (userId: string): AsyncThunk =>
  async (dispatch, _getState, services) => {
    dispatch(cashierRemoved(userId));
    await dispatch(removeSuspendedSession(userId));
    await removePin(services, userId);
  };

/** Also deletes each PIN whose session has ended or is no longer an employee's. */
export const loadCashiers =
  (): AsyncThunk => async (dispatch, _getState, services) => {
    const cashiers: Cashier[] = [];
    for (const userId of listPinUserIds(services)) {
      const storedPin = await readPin(services, userId);
      const session = await services.sessions.storage.readSession(userId);
      if (storedPin && session?.member?.role === 'employee') {
        const {id: memberId, branchId, displayName} = session.member;
        cashiers.push({userId, memberId, branchId, displayName});
      } else {
        await dispatch(removeCashier(userId));
      }
    }
    cashiers.sort((left, right) =>
      compareText(left.displayName, right.displayName),
    );
    dispatch(cashiersLoaded(cashiers));
  };

/** Sets the signed-in employee's PIN. */
export const savePin =
  (pin: string): AsyncThunk =>
  async (dispatch, _getState, services) => {
    const {session} = services.sessions;
    if (session?.member?.role !== 'employee') {
      throw new Error('savePin requires a signed-in employee');
    }
    await writePin(services, session.user.id, {pin, failedAttemptCount: 0});
    await dispatch(loadCashiers());
  };

/** A lockout also signs the user out if they are the active one. */
export const verifyPin =
  (userId: string, pin: string): AsyncThunk<PinResult> =>
  async (dispatch, getState, services) => {
    const storedPin = await readPin(services, userId);
    if (!storedPin) {
      await dispatch(removeCashier(userId));
      return {outcome: 'sessionEnded'};
    }
    // Counted before the comparison, so that killing the app gives no free attempt.
    const failedAttemptCount = storedPin.failedAttemptCount + 1;
    await writePin(services, userId, {...storedPin, failedAttemptCount});
    const remainingAttemptCount = MAX_PIN_ATTEMPT_COUNT - failedAttemptCount;
    if (pin === storedPin.pin && remainingAttemptCount >= 0) {
      await writePin(services, userId, {pin, failedAttemptCount: 0});
      return {outcome: 'accepted'};
    }
    if (remainingAttemptCount > 0) {
      return {outcome: 'wrong', remainingAttemptCount};
    }
    services.logger.warn('cashier_locked_out');
    if (selectUser(getState())?.id === userId) {
      await dispatch(signOut());
    }
    await dispatch(removeCashier(userId));
    return {outcome: 'lockedOut'};
  };

/** Works offline. The previous user is signed out unless they have a PIN. */
export const switchCashier =
  (userId: string, pin: string): AsyncThunk<PinResult> =>
  async (dispatch, getState, {logger}) => {
    const result = await dispatch(verifyPin(userId, pin));
    if (result.outcome !== 'accepted') {
      return result;
    }
    const previousUser = selectUser(getState());
    const previousUserHasPin = selectHasPin(getState());
    if (!(await dispatch(resumeSession(userId)))) {
      await dispatch(removeCashier(userId));
      return {outcome: 'sessionEnded'};
    }
    logger.info('cashier_switched');
    if (previousUser && !previousUserHasPin) {
      await dispatch(removeSuspendedSession(previousUser.id));
    }
    return result;
  };

/** Goes to Sign in. The current user is signed out unless they have a PIN. */
export const startAddingCashier =
  (): AsyncThunk => async (dispatch, getState) => {
    await dispatch(selectHasPin(getState()) ? suspendSession() : signOut());
    dispatch(cashierAdditionStarted());
  };

/** Ends the kept sessions first, so that their tokens never reach another server. */
export const changeServerAddress =
  (serverAddress: string): AsyncThunk =>
  async (dispatch, getState, services) => {
    if (serverAddress !== selectServerAddress(getState())) {
      for (const userId of listPinUserIds(services)) {
        await dispatch(removeCashier(userId));
      }
      dispatch(updatePreferences({serverAddress}));
    }
  };
