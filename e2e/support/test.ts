import {test as baseTest, expect, type Page} from '@playwright/test';
import pg from 'pg';
import {createDemoShop, type DemoShop} from '../../dev/demoShop/createDemoShop';
import {signUp, type Account} from '../../dev/shop/accounts';
import {createHttpHandler} from '../../dev/shop/api';
import {Shop} from '../../dev/shop/Shop';
import {captureScreen} from './capture';
import {collectConsoleProblems} from './consoleProblems';
import {getEnvironment} from './environment';
import {Phone} from './Phone';
import {createTranslate, type Translate} from './translate';

export interface DisplayOptions {
  /** The phone's text size setting, which `capture` emulates. */
  fontScale: number;
}

interface TestFixtures {
  /** Translates into the language of the running project. */
  t: Translate;
  /** A new business, "Fresh Wash", with an owner and the branch "Kemang". */
  shop: Shop;
  /** A new user who has no business. */
  newAccount: Account;
  /** The phone whose screen is the `page` fixture. */
  phone: Phone;
  secondPhone: Phone;
  /** Saves a screenshot and checks its contrast and accessible names. */
  capture(name: string, page?: Page): Promise<void>;
  /** Must be empty when the test ends. */
  consoleProblems: string[];
}

interface WorkerFixtures {
  /** The demo shop with a month of orders. Later tests see what earlier ones changed. */
  demoShop: DemoShop;
  /** Runs SQL as the database's owner, so it sees the businesses of all tests. */
  queryDatabase<Row extends object>(
    statement: string,
    values?: unknown[],
  ): Promise<Row[]>;
}

const getApiHandler = () => createHttpHandler(getEnvironment().apiUrl);

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its parameter pattern. */
export const test = baseTest.extend<
  TestFixtures & DisplayOptions,
  WorkerFixtures
>({
  fontScale: [1, {option: true}],

  t: ({locale}, provide) =>
    provide(createTranslate(locale?.startsWith('id') ? 'id' : 'en')),

  shop: async ({}, provide) => provide(await Shop.create(getApiHandler())),

  newAccount: async ({}, provide) => provide(await signUp(getApiHandler())),

  consoleProblems: async ({}, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect(problems, 'console errors and warnings').toEqual([]);
  },

  page: async ({page, consoleProblems}, provide) => {
    collectConsoleProblems(page, consoleProblems);
    await provide(page);
  },

  phone: async ({page, t}, provide) => provide(await Phone.create(page, t)),

  secondPhone: async ({browser, consoleProblems, t}, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    collectConsoleProblems(page, consoleProblems);
    await provide(await Phone.create(page, t));
    await context.close();
  },

  capture: ({page, fontScale}, provide) =>
    provide((name, targetPage = page) =>
      captureScreen(targetPage, name, fontScale),
    ),

  demoShop: [
    async ({}, provide, {workerIndex}) =>
      provide(await createDemoShop(getApiHandler(), `worker${workerIndex}.`)),
    {scope: 'worker', timeout: 120_000},
  ],

  queryDatabase: [
    async ({}, provide) => {
      const pool = new pg.Pool({
        connectionString: getEnvironment().databaseUrl,
      });
      await provide(
        async (statement, values) => (await pool.query(statement, values)).rows,
      );
      await pool.end();
    },
    {scope: 'worker'},
  ],
});

export {expect};
