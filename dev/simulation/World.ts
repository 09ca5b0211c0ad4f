import type {Branch, Service} from '@kilau/domain';

import {createFakeCoreAdapters} from '../adapters/fakeCoreAdapters';
import type {Random} from '../demoShop/random';
import type {MemberAccount} from '../shop/accounts';
import {type ApiRequest, requestBody, sendRequest} from '../shop/api';
import {Shop} from '../shop/Shop';
import {TestPhone} from '../testPhone/TestPhone';
import {Ledger} from './ledger/Ledger';
import {Network} from './Network';
import {createSeededRandom, createSeededSource} from './random';
import type {ServerProcess} from './ServerProcess';
import type {Tally} from './Tally';

/**
 * 21:00 in Jakarta and 23:00 in Jayapura, so that most runs pass a midnight. The
 * year is ahead of PostgreSQL's real clock, by which old records leave a pull.
 */
const START_TIME = Date.parse('2099-09-15T14:00:00.000Z');

/** One business, its phones, the network between them and the ledger. */
export class World {
  readonly random: Random;
  readonly network: Network;
  readonly ledger: Ledger;
  readonly phones: TestPhone[];
  /** The user ids of the employees whose sessions a phone has kept. */
  readonly suspendedUserIds = new Map<TestPhone, string[]>();
  time = START_TIME;
  private ownerTokens: MemberAccount['tokens'];

  private constructor(
    seed: number,
    readonly server: ServerProcess,
    readonly tally: Tally,
    readonly shop: Shop,
    readonly branches: Branch[],
    readonly services: Service[],
    readonly employees: MemberAccount[],
  ) {
    this.random = createSeededRandom(seed);
    this.network = new Network(server.handleRequest, this.random, tally);
    this.ledger = new Ledger(branches);
    this.ownerTokens = shop.owner.tokens;
    this.phones = Array.from(
      {length: this.random.getInteger(2, 6)},
      (_, index) => {
        const adapters = createFakeCoreAdapters(this.network.handleRequest);
        adapters.randomSource = createSeededSource(`${seed}/${index}`);
        adapters.clock.setTime(START_TIME);
        return new TestPhone(adapters);
      },
    );
  }

  static async create(seed: number, server: ServerProcess, tally: Tally) {
    await server.setTime(START_TIME);
    const shop = await Shop.create(server.handleRequest);
    const branches = [
      shop.branch,
      await shop.addBranch({timeZone: 'Asia/Jayapura'}),
    ];
    const services = [
      await shop.addService({name: 'Wash', price: 5_125}),
      await shop.addService({name: 'Shoes', unit: 'item', price: 25_000}),
      await shop.addService({name: 'Iron', price: 7_500}),
    ];
    const employees = [await shop.addEmployee(), await shop.addEmployee()];
    return new World(seed, server, tally, shop, branches, services, employees);
  }

  /** The owner's request from another device, which meets no fault. */
  async sendAsOwner(method: ApiRequest['method'], url: string, body?: object) {
    const {handleRequest} = this.server;
    const send = () =>
      sendRequest(handleRequest, {method, url, body, ...this.ownerTokens});
    const response = await send();
    if (response.status !== 401) {
      return response;
    }
    this.ownerTokens = await requestBody(handleRequest, {
      method: 'POST',
      url: '/auth/refresh',
      body: {refreshToken: this.ownerTokens.refreshToken},
    });
    return send();
  }

  /** Must run before the time changes, since the server caps times at its own. */
  async recordCommits() {
    const {rows} = await this.server.database.query<{id: string; type: string}>(
      'SELECT id, type FROM applied_mutations WHERE business_id = $1 ORDER BY commit_order OFFSET $2',
      [this.shop.business.id, this.ledger.committedCount],
    );
    for (const {id, type} of rows) {
      this.ledger.recordCommit(id, this.time);
      this.tally.add(type);
    }
  }

  async advanceTime(durationMs: number) {
    await this.recordCommits();
    this.time += durationMs;
    await this.server.setTime(this.time);
    this.phones.forEach(phone => phone.adapters.clock.advanceTime(durationMs));
  }
}

/** The only change to the schema: the ledger reads the commit order from it. */
export async function addCommitOrderColumn({database}: ServerProcess) {
  await database.query(
    'ALTER TABLE applied_mutations ADD commit_order bigint GENERATED ALWAYS AS IDENTITY',
  );
}
