import {readJson} from '../../services/storage/readJson';
import {selectCurrentBranch} from '../business/selectors';
import {selectOrderById} from '../orders/selectors';
import type {AppThunk, RootState} from '../types';
import type {OrderDraft} from './orderDraft';

function getDraftKey(state: RootState): string {
  return `draft/${selectCurrentBranch(state).id}`;
}

/** Returns the selected branch's unsaved draft, if it has one. */
export const loadDraft =
  (): AppThunk<OrderDraft | null> =>
  (_dispatch, getState, {adapters}) => {
    const draft = readJson<OrderDraft>(
      adapters.recordStorage,
      getDraftKey(getState()),
    );
    // The app may have been killed between saving the order and removing its draft.
    return draft && !selectOrderById(getState(), draft.orderId) ? draft : null;
  };

/** Stores `draft`, or removes the stored one for `null`. Returns false on failure. */
export const storeDraft =
  (draft: OrderDraft | null): AppThunk<boolean> =>
  (_dispatch, getState, {adapters, logger}) => {
    const key = getDraftKey(getState());
    try {
      if (draft) {
        adapters.recordStorage.setItem(key, JSON.stringify(draft));
      } else {
        adapters.recordStorage.removeItem(key);
      }
      return true;
    } catch {
      logger.error('draft_write_failed');
      return false;
    }
  };
