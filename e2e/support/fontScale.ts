import type {Page} from '@playwright/test';

/** The fields of a React fiber that `applyFontScale` reads. */
interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  stateNode: unknown;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  } | null;
}

/**
 * Emulates the phone's text size setting until the returned function is called.
 * react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so
 * they are read from React's tree.
 */
export async function applyFontScale(page: Page, fontScale: number) {
  const styleSheet = await page.evaluateHandle(requestedScale => {
    const rules: string[] = [];

    function visitFibers(firstFiber: Fiber | null, inheritedScale: number) {
      for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
        const {stateNode: element, memoizedProps: props} = fiber;
        const maxScale =
          props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
        const scale = Math.min(inheritedScale, maxScale ?? Infinity);
        if (
          element instanceof HTMLElement &&
          element.matches('[dir=auto], [dir=auto] span, input, textarea')
        ) {
          const {fontSize, lineHeight} = getComputedStyle(element);
          element.dataset.textIndex = String(rules.length);
          rules.push(`[data-text-index="${rules.length}"] {
            font-size: ${parseFloat(fontSize) * scale}px !important;
            line-height: ${parseFloat(lineHeight) * scale}px !important;
          }`);
        }
        visitFibers(fiber.child, scale);
      }
    }

    // The tracking page has no React root.
    const rootFiber = Object.entries(
      document.getElementById('root') ?? {},
    ).find(([key]) => key.startsWith('__reactContainer'))?.[1];
    if (rootFiber && requestedScale !== 1) {
      visitFibers(rootFiber.stateNode.current, requestedScale);
    }
    const style = document.createElement('style');
    style.textContent = rules.join('');
    return rules.length > 0 ? document.head.appendChild(style) : style;
  }, fontScale);

  return () => styleSheet.evaluate(style => style.remove());
}
