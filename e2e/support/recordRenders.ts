import type {Page} from '@playwright/test';

interface Fiber {
  type: unknown;
  flags: number;
  alternate: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
}

/** Runs in the page. It reads each commit as React's DevTools profiler does. */
function installCommitHook() {
  const PERFORMED_WORK_FLAG = 1;
  const renderedNames: string[] = [];

  function visitFiber(fiber: Fiber) {
    // eslint-disable-next-line no-bitwise
    if (typeof fiber.type === 'function' && fiber.flags & PERFORMED_WORK_FLAG) {
      renderedNames.push(fiber.type.name);
    }
    if (fiber.child !== fiber.alternate?.child) {
      for (let child = fiber.child; child; child = child.sibling) {
        visitFiber(child);
      }
    }
  }

  Object.assign(window, {
    renderedNames,
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_rendererId: number, root: {current: Fiber}) =>
        visitFiber(root.current),
    },
  });
}

/**
 * Call it before opening the app. The function that it returns counts, by
 * component name, the renders since its previous call.
 */
export async function recordRenders(page: Page) {
  await page.addInitScript(installCommitHook);
  return async function takeRenderCounts() {
    const names = await page.evaluate<string[]>('renderedNames.splice(0)');
    const counts: Record<string, number> = {};
    names.forEach(name => (counts[name] = (counts[name] ?? 0) + 1));
    return counts;
  };
}
