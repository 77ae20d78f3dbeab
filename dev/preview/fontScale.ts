import { Dimensions, type TextProps } from 'react-native';

const FONT_SCALE_KEY = 'baytain.fontScale';

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

/**
 * Stands in for the phone's font size setting, which react-native-web lacks.
 * Chromium applies text-size-adjust only while it emulates a mobile device.
 */
export function applyStoredFontScale(): void {
  const fontScale = Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);
  if (fontScale === 1) {
    return;
  }

  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }

  function scaleTextElements() {
    for (const element of document.querySelectorAll<HTMLElement>(
      '[dir], span',
    )) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      element.style.setProperty('text-size-adjust', `${scale * 100}%`);
    }
  }

  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  new MutationObserver(scaleTextElements).observe(document.body, {
    childList: true,
    subtree: true,
  });
}

/** react-native-web drops both scaling props, so they are read from React's tree. */
function getMaxFontScale(element: HTMLElement): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  while (fiber) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}
