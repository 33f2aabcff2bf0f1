/**
 * Returns the text that is clipped, overlaps other text or is broken inside a word.
 * Runs through `page.evaluate`, so it cannot reference anything outside its own body.
 */
export function findLayoutErrors() {
  function getRange(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  function listVisibleTextNodes() {
    const root = document.querySelector('[role=dialog]') ?? document.body;
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const nodes = [];
    while (walker.nextNode()) nodes.push(walker.currentNode);
    return nodes.filter(
      (node) => node.data.trim() && node.parentElement.checkVisibility({ opacityProperty: true })
    );
  }

  function listAncestors(node) {
    return node.parentElement ? [node.parentElement, ...listAncestors(node.parentElement)] : [];
  }

  function findScrollContainer(node) {
    return listAncestors(node).find((element) => getComputedStyle(element).overflowY === 'auto');
  }

  function isClipped(node) {
    const text = getRange(node).getBoundingClientRect();
    // A trailing space may overflow its container without being visible.
    const tolerance = parseFloat(getComputedStyle(node.parentElement).fontSize) / 3;
    return listAncestors(node).some((element) => {
      const { overflowY, borderLeftWidth } = getComputedStyle(element);
      if (overflowY === 'visible' && borderLeftWidth === '0px') return false;
      const box = element.getBoundingClientRect();
      if (text.left < box.left - tolerance || text.right > box.right + tolerance) return true;
      if (element.contains(findScrollContainer(node) ?? null)) return false;
      return text.top < box.top - tolerance || text.bottom > box.bottom + tolerance;
    });
  }

  function hasBrokenWord(node) {
    // At a text scale of 200%, a longer word is wider than a 320 px viewport allows.
    const maxWordLength = 12;
    return [...node.data.matchAll(/[\p{L}.]+/gu)]
      .filter(([word]) => word.length <= maxWordLength)
      .some(
        ({ 0: word, index }) =>
          getRange(node, index, index + word.length).getClientRects().length > 1
      );
  }

  function isOverlapping(first, second) {
    // The map draws each label twice, to give it an outline.
    if (first.data === second.data && first.parentElement.closest('svg')) return false;
    if (findScrollContainer(first) !== findScrollContainer(second)) return false;
    return [...getRange(first).getClientRects()].some((a) =>
      [...getRange(second).getClientRects()].some((b) => {
        const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
        const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
        return Math.min(width, height) > a.height / 3;
      })
    );
  }

  const nodes = listVisibleTextNodes();
  const errors = [];
  nodes.forEach((node, index) => {
    if (isClipped(node)) errors.push(`clipped: ${node.data}`);
    if (hasBrokenWord(node)) errors.push(`broken word: ${node.data}`);
    for (const other of nodes.slice(index + 1)) {
      if (isOverlapping(node, other)) errors.push(`overlap: ${node.data} / ${other.data}`);
    }
  });
  return errors;
}
