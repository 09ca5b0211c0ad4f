import type {Page} from '@playwright/test';

/** Messages from Chromium and from libraries, which the app cannot prevent. */
const IGNORED_MESSAGES = [
  /^Failed to load resource/,
  /useNativeDriver/,
  /Accessing element\.ref was removed/,
  /props\.pointerEvents is deprecated/,
  /"(shadow|textShadow)\*" style props are deprecated/,
  /Reduced motion setting is enabled/,
];

/** Appends the page's uncaught errors, console errors and warnings to `problems`. */
export function collectConsoleProblems(page: Page, problems: string[]) {
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    if (
      ['error', 'warning'].includes(message.type()) &&
      !IGNORED_MESSAGES.some(pattern => pattern.test(text))
    ) {
      problems.push(text);
    }
  });
}
