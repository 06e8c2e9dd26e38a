import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web drops the scaling props, so they are read from the element's React ancestors. */
function findScaleLimit(element: HTMLElement): number {
  const [, elementFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
    [];
  for (let fiber: Fiber | null = elementFiber; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Imitates the phone's text size setting, which a browser does not have. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  const scaledSizes = new WeakMap<HTMLElement, string>();
  function scaleElement(element: HTMLElement): void {
    if (element.style.fontSize === scaledSizes.get(element)) {
      return;
    }
    const scale = Math.min(fontScale, findScaleLimit(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    Object.assign(element.style, {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    });
    scaledSizes.set(element, element.style.fontSize);
  }
  new MutationObserver(() =>
    document
      .querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] > span')
      .forEach(scaleElement),
  ).observe(document.body, { childList: true, subtree: true });
}
