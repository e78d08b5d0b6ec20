// The exported functions run in the page, through `page.evaluate`, and return a description of each violation.

/** react-native-web makes every Pressable and input focusable, whether or not it has a role. */
function findUnlabeledControls() {
  const getLabel = element =>
    element.getAttribute('aria-label') ?? element.innerText;
  return [...document.querySelectorAll('[tabindex], input, textarea, select')]
    .filter(element => !element.closest('[aria-hidden="true"]'))
    .filter(
      element =>
        element.offsetHeight > 0 && !element.querySelector('[role="dialog"]'),
    )
    .filter(
      element =>
        !element.matches('[role], input, textarea, select') ||
        !/[\p{L}\p{N}]/u.test(getLabel(element)),
    )
    .map(element => element.outerHTML.slice(0, 200));
}

function findSmallControls(minSize) {
  const selector =
    'input, select, [role="button"], [role="link"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]';
  return [...document.querySelectorAll(selector)]
    .filter(element => !element.closest('[aria-hidden="true"]'))
    .filter(
      element => Math.min(element.offsetWidth, element.offsetHeight) < minSize,
    )
    .map(
      element =>
        `${element.getAttribute('aria-label') ?? element.innerText} (${element.offsetWidth}×${element.offsetHeight})`,
    );
}

/** Finds words that wrap in the middle because their container is too narrow. */
function findBrokenWords() {
  const brokenWords = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    const isEmailAddress = textNode.data.includes('@');
    if (
      isEmailAddress ||
      textNode.parentElement.closest('[aria-hidden="true"]')
    ) {
      continue;
    }
    for (const { 0: word, index } of textNode.data.matchAll(
      /[\p{L}\p{N}’]+/gu,
    )) {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) {
        brokenWords.push(word);
      }
    }
  }
  return brokenWords;
}

module.exports = { findBrokenWords, findSmallControls, findUnlabeledControls };
