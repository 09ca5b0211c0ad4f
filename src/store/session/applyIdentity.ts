import {deleteCache, isSameScope} from '../../services/cache/cacheManifest';
import type {Services} from '../../services/createServices';
import {LocalDatabase} from '../../services/database/LocalDatabase';
import {
  type CurrentMember,
  getMemberKey,
  type Identity,
} from '../../services/session/Session';
import type {SignOutReason} from '../../services/session/SessionManager';
import {tryWrite} from '../../services/storage/StorageError';
import {retryAccessFailures} from '../../services/sync/applyPushResponse';
import {serverApi} from '../api/serverApi';
import {publishDatabase} from '../records/publishDatabase';
import {updateCurrentTime} from '../time/thunks';
import type {AppThunk} from '../types';
import {sessionChanged} from './slice';

function openDatabase(services: Services, member: CurrentMember) {
  const scope = {businessId: member.businessId, branchId: member.branchId};
  const database =
    services.database !== null && isSameScope(services.database.scope, scope)
      ? services.database
      : new LocalDatabase(services, services.outbox, scope);
  tryWrite(() => retryAccessFailures(services.outbox, getMemberKey(member)));
  return database;
}

/** Shows what `identity` may see. No change of identity touches the outbox's content. */
export const applyIdentity =
  (identity: Identity | null, signOutReason: SignOutReason | null): AppThunk =>
  (dispatch, _getState, services) => {
    const member = identity?.member;
    services.database = member ? openDatabase(services, member) : null;
    if (identity !== null && !member) {
      tryWrite(() => deleteCache(services.storage));
    }
    dispatch(updateCurrentTime());
    dispatch(publishDatabase());
    dispatch(sessionChanged({session: identity, signOutReason}));
    dispatch(serverApi.util.resetApiState());
  };
