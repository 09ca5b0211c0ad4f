import type {CurrentMember} from '../../services/session/Session';
import type {RootState} from '../types';

type SessionStatus =
  | 'loading'
  | 'signedOut'
  | 'noBusiness'
  | 'deactivated'
  /** A member whose phone has not yet downloaded what the counter needs. */
  | 'preparing'
  | 'member';

export function selectSessionStatus(state: RootState): SessionStatus {
  const {isRestored, session} = state.session;
  if (!isRestored) {
    return 'loading';
  }
  if (session === null) {
    return 'signedOut';
  }
  if (session.member === null) {
    return session.isDeactivated ? 'deactivated' : 'noBusiness';
  }
  const {businesses, branch, deviceCode} = state.records;
  return businesses.list.length > 0 && branch !== null && deviceCode !== null
    ? 'member'
    : 'preparing';
}

export const selectUser = (state: RootState) =>
  state.session.session?.user ?? null;

export const selectSignOutReason = (state: RootState) =>
  state.session.signOutReason;

export const selectOptionalMember = (state: RootState) =>
  state.session.session?.member ?? null;

export function selectCurrentMember(state: RootState): CurrentMember {
  const member = selectOptionalMember(state);
  if (member === null) {
    throw new Error('selectCurrentMember requires a signed-in member');
  }
  return member;
}

export const selectIsOwner = (state: RootState) =>
  selectOptionalMember(state)?.role === 'owner';
