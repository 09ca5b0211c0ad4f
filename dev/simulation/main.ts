// npm run simulate -- [--seeds COUNT] [--first SEED] [--jobs PROCESS_COUNT]
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {parseArgs} from 'node:util';

import {createTally, runSeed} from './runSeed';
import {ServerProcess} from './ServerProcess';
import {addCommitOrderColumn} from './World';

function parseCount(name: string, text: string) {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`--${name} must be a positive integer, not "${text}"`);
  }
  return Number(text);
}

/** Returns whether every seed passed. */
async function runSeeds(firstSeed: number, seedCount: number) {
  const server = await ServerProcess.start();
  const totals = {passedCount: 0, committedCount: 0, conflictCount: 0};
  const tally = createTally();
  try {
    await addCommitOrderColumn(server);
    for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
      try {
        const {committedCount, conflictCount} = await runSeed(
          seed,
          server,
          tally,
        );
        totals.passedCount += 1;
        totals.committedCount += committedCount;
        totals.conflictCount += conflictCount;
      } catch (error) {
        console.error(error instanceof Error ? error.stack : error);
        console.error(
          `Seed ${seed} failed. Reproduce it with: npm run simulate -- --first ${seed} --seeds 1\n`,
        );
      }
    }
  } finally {
    await server.stop();
  }
  console.log(
    `Seeds ${firstSeed} to ${firstSeed + seedCount - 1}: ${totals.passedCount} of ${seedCount} passed, ` +
      `with ${totals.committedCount} mutations committed and ${totals.conflictCount} refused in conflicts.\n` +
      `Occurrences: ${tally}`,
  );
  return totals.passedCount === seedCount;
}

/** Each process has its own server and database. */
async function runJobs(firstSeed: number, seedCount: number, jobCount: number) {
  const seedsPerJob = Math.ceil(seedCount / jobCount);
  const exits = [];
  for (let offset = 0; offset < seedCount; offset += seedsPerJob) {
    const job = fork(__filename, [
      `--first=${firstSeed + offset}`,
      `--seeds=${Math.min(seedsPerJob, seedCount - offset)}`,
    ]);
    exits.push(once(job, 'exit'));
  }
  return (await Promise.all(exits)).every(([exitCode]) => exitCode === 0);
}

async function main() {
  const {values} = parseArgs({
    options: {
      seeds: {type: 'string', default: '20'},
      first: {type: 'string', default: '1'},
      jobs: {type: 'string', default: '1'},
    },
  });
  const seedCount = parseCount('seeds', values.seeds);
  const firstSeed = parseCount('first', values.first);
  const jobCount = parseCount('jobs', values.jobs);
  const isSuccess = await (jobCount === 1
    ? runSeeds(firstSeed, seedCount)
    : runJobs(firstSeed, seedCount, jobCount));
  process.exitCode = isSuccess ? 0 : 1;
}

main().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
