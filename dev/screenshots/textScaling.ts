// These functions run in the page, so they can use nothing from outside their own bodies.

/** Sets the `fontScale` that the app's layouts read, and undoes `scaleText`. */
export function setFontScale(fontScale) {
  document.getElementById('text-scaling')?.remove();
  localStorage.setItem('preview.fontScale', fontScale);
  visualViewport.dispatchEvent(new Event('resize'));
}

/**
 * Sizes text as a phone does. react-native-web drops `allowFontScaling`, `maxFontSizeMultiplier`
 * and `adjustsFontSizeToFit` before they reach the DOM, so they are read from React's tree.
 */
export function scaleText(fontScale) {
  function getTextProps(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !['Text', 'TextInput'].includes(fiber.type?.displayName)) fiber = fiber.return;
    return fiber?.memoizedProps ?? {};
  }

  function setScale({ element, fontSize, lineHeight }, scale) {
    element.dataset.scaled = '';
    element.style.setProperty('--font-size', `${fontSize * scale}px`);
    element.style.setProperty('--line-height', lineHeight ? `${lineHeight * scale}px` : 'normal');
  }

  const selector = '.preview-frame :is([dir=auto], [dir=auto] span)';
  const texts = Array.from(document.querySelectorAll(selector), (element) => {
    const props = getTextProps(element);
    const style = getComputedStyle(element);
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    return {
      element,
      props,
      fontSize: parseFloat(style.fontSize),
      lineHeight: parseFloat(style.lineHeight),
      scale: Math.min(fontScale, maxScale ?? Infinity),
    };
  });

  for (const text of texts) setScale(text, text.scale);
  document.head.insertAdjacentHTML(
    'beforeend',
    `<style id="text-scaling">
      [data-scaled] { font-size: var(--font-size) !important; line-height: var(--line-height) !important }
    </style>`,
  );

  for (const text of texts.filter(({ props }) => props.adjustsFontSizeToFit)) {
    const { element, props } = text;
    const range = document.createRange();
    range.selectNodeContents(element);
    for (let ratio = 1; ratio >= (props.minimumFontScale ?? 0.3); ratio -= 0.04) {
      setScale(text, text.scale * ratio);
      if (range.getBoundingClientRect().width <= element.getBoundingClientRect().width) break;
    }
  }
}
