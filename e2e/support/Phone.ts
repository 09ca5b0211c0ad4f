import {expect, type Page, type Route} from '@playwright/test';
import type {BrowserAdapters} from '../../dev/adapters/browser/browserAdapters';
import type {Account} from '../../dev/shop/accounts';
import {getEnvironment} from './environment';
import type {Translate} from './translate';

declare global {
  interface Window {
    kilau: {adapters: BrowserAdapters};
  }
}

const OFFLINE_KEY = 'e2e/offline';

function abortRequest(route: Route) {
  return route.abort('internetdisconnected');
}

function isApiUrl(url: URL) {
  return url.origin === getEnvironment().apiUrl;
}

/** One installation of the app: a browser context with its own storage. */
export class Phone {
  private constructor(
    readonly page: Page,
    private readonly t: Translate,
  ) {}

  static async create(page: Page, t: Translate): Promise<Phone> {
    // Playwright's own offline mode would also stop the page from reloading.
    await page.addInitScript(offlineKey => {
      Object.defineProperty(navigator, 'onLine', {
        get: () => localStorage.getItem(offlineKey) === null,
      });
    }, OFFLINE_KEY);
    return new Phone(page, t);
  }

  /** Starts the app, signed in as `account` if given, and does not wait for data. */
  async launch(account?: Account) {
    if (account) {
      await this.storeSession(account);
    }
    await this.page.goto(getEnvironment().previewUrl);
  }

  /** Starts the app signed in as a member, and waits for the first download. */
  async open(account: Account) {
    await this.launch(account);
    await expect(this.getTab('home')).toBeVisible({timeout: 30_000});
  }

  /** Loses everything in memory and keeps the phone's storage. */
  async restart() {
    await this.page.reload();
  }

  getTab(name: 'home' | 'orders' | 'customers' | 'more') {
    return this.page.getByRole('tab', {
      name: this.t(`navigation.tabs.${name}`),
    });
  }

  /** Opens the More tab and taps the row whose name contains `title`. */
  async openFromMore(title: string) {
    await this.getTab('more').click();
    await this.page.getByRole('button', {name: title}).last().click();
  }

  /** Call after the app has started. The phone stays offline across `restart`. */
  async goOffline() {
    await this.page.route(isApiUrl, abortRequest);
    await this.page.evaluate(offlineKey => {
      localStorage.setItem(offlineKey, 'true');
      window.dispatchEvent(new Event('offline'));
    }, OFFLINE_KEY);
  }

  async goOnline() {
    await this.page.unroute(isApiUrl, abortRequest);
    await this.page.evaluate(offlineKey => {
      localStorage.removeItem(offlineKey);
      window.dispatchEvent(new Event('online'));
    }, OFFLINE_KEY);
  }

  /** Holds API requests under `pathPrefix` until the returned function is called. */
  async delayRoute(pathPrefix: string) {
    const heldRoutes: Route[] = [];
    let isReleased = false;
    await this.interceptRoute(pathPrefix, route =>
      isReleased ? route.fallback() : heldRoutes.push(route),
    );
    return async () => {
      isReleased = true;
      await Promise.all(heldRoutes.map(route => route.fallback()));
    };
  }

  /** Answers API requests under `pathPrefix` with an error until the returned function is called. */
  failRoute(pathPrefix: string, statusCode = 500, code = 'internal_error') {
    return this.interceptRoute(pathPrefix, route =>
      route.fulfill({
        status: statusCode,
        json: {statusCode, code, message: 'Injected by the test.'},
      }),
    );
  }

  private async interceptRoute(
    pathPrefix: string,
    handleRoute: (route: Route) => unknown,
  ) {
    const isMatch = (url: URL) =>
      isApiUrl(url) && url.pathname.startsWith(pathPrefix);
    await this.page.route(isMatch, handleRoute);
    return () => this.page.unroute(isMatch, handleRoute);
  }

  /** Writes what signing in would leave in the keychain. Each phone has its own session. */
  private async storeSession(account: Account) {
    const session = await account.createSession();
    // A restart must not restore a session that the test has ended since.
    await this.page.addInitScript(
      ({userId, storedSession, markerKey}) => {
        if (window === window.top && !localStorage.getItem(markerKey)) {
          localStorage.setItem(markerKey, 'true');
          localStorage.setItem('settings/activeUserId', userId);
          localStorage.setItem(`tokens/session/${userId}`, storedSession);
        }
      },
      {
        userId: session.user.id,
        storedSession: JSON.stringify(session),
        markerKey: `e2e/session/${session.tokens.refreshToken}`,
      },
    );
  }
}
