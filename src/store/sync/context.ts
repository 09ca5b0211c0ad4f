import {call} from 'redux-saga/effects';

import type {Services} from '../../services/createServices';
import type {LocalDatabase} from '../../services/database/LocalDatabase';
import type {CurrentMember} from '../../services/session/Session';
import {putThunk} from '../effects';
import {publishDatabase} from '../records/publishDatabase';

/** One member's sync. A change of session cancels it, with its requests' results. */
export interface SyncContext extends Services {
  database: LocalDatabase;
  member: CurrentMember;
}

/** Runs `write`, and publishes what it changed even if storage failed midway. */
export function writeAndPublish(write: () => void) {
  return call(function* () {
    try {
      write();
    } finally {
      yield putThunk(publishDatabase());
    }
  });
}
