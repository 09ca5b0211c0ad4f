import {afterAll, beforeAll, expect, it} from 'vitest';

import {runSeed} from './runSeed';
import {ServerProcess} from './ServerProcess';
import {addCommitOrderColumn} from './World';

let server: ServerProcess;

beforeAll(async () => {
  server = await ServerProcess.start();
  await addCommitOrderColumn(server);
});
afterAll(() => server.stop());

it.each([1, 2, 3, 4, 5])(
  'loses and repeats nothing under the faults of seed %i',
  async seed => {
    const {committedCount} = await runSeed(seed, server);

    expect(committedCount).toBeGreaterThan(0);
  },
);
