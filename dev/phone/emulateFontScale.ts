import { Dimensions, type TextProps } from 'react-native';

/** The elements that react-native-web renders for `Text` and `TextInput`. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';

interface Fiber {
  memoizedProps: TextProps | null;
  stateNode: unknown;
  return: Fiber | null;
}

/** react-native-web drops `maxFontSizeMultiplier`, so only React's tree still holds it. */
function findMaxMultiplier(element: Element): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  let fiber: Fiber | null = fiberKey ? Reflect.get(element, fiberKey).return : null;
  for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleTexts(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
    const multiplier = Math.min(fontScale, findMaxMultiplier(element));
    // The zoom of nested text multiplies with that of its parent.
    const parentZoom = element.parentElement?.closest<HTMLElement>(TEXT_SELECTOR)?.style.zoom;
    element.style.zoom = String(multiplier / Number(parentZoom || 1));
  }
}

/** Stands in for the system's font size. Unlike a phone, it ignores `adjustsFontSizeToFit`. */
export function emulateFontScale(fontScale: number): void {
  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }

  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  new MutationObserver(() => scaleTexts(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
