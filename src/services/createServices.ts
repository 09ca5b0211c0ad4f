import type {CoreAdapters} from '../adapters/CoreAdapters';
import {createApiClient} from './api/createApiClient';
import {HttpClient} from './api/HttpClient';
import type {LocalDatabase} from './database/LocalDatabase';
import {Logger} from './logging/Logger';
import {Outbox} from './outbox/Outbox';
import {createRandomId} from './random';
import {type IdentityListener, SessionManager} from './session/SessionManager';
import {SessionStorage} from './session/SessionStorage';
import {Installation} from './storage/Installation';
import {migrateStorage} from './storage/migrateStorage';
import {Quarantine} from './storage/Quarantine';
import {wrapStorageErrors} from './storage/StorageError';
import {BusinessClock} from './time/BusinessClock';

interface ServiceOptions {
  getServerAddress: () => string;
  onIdentityChange: IdentityListener;
}

export function createServices(
  adapters: CoreAdapters,
  {getServerAddress, onIdentityChange}: ServiceOptions,
) {
  const storage = wrapStorageErrors(adapters.recordStorage);
  migrateStorage(storage);
  const createId = () =>
    createRandomId(adapters.randomSource, adapters.clock.getTime());
  const logger = new Logger(storage, adapters.clock);
  const quarantine = new Quarantine(storage, adapters.clock, logger);
  const sessions = new SessionManager(
    new SessionStorage(adapters),
    logger,
    onIdentityChange,
  );
  const http = new HttpClient(adapters.httpTransport, getServerAddress);
  return {
    adapters,
    api: createApiClient(http, sessions, adapters.clock),
    businessClock: new BusinessClock(adapters.clock, storage),
    createId,
    /** Open while a member is signed in. */
    database: null as LocalDatabase | null,
    installation: new Installation(storage, createId),
    logger,
    outbox: new Outbox(storage, quarantine),
    quarantine,
    sessions,
    storage,
  };
}

export type Services = ReturnType<typeof createServices>;
