function listOverflow() {
  const SLACK = 1;
  const scrollsSideways = (element) => /auto|scroll/.test(getComputedStyle(element).overflowX);
  const isCutOnPurpose = (element) => getComputedStyle(element).textOverflow === 'ellipsis';
  const drawsABox = (element) => {
    const { borderRightWidth, overflowX } = getComputedStyle(element);
    return borderRightWidth !== '0px' || overflowX === 'hidden';
  };

  function sticksOut(text) {
    // Word by word, since the space at a line's end may hang past the edge.
    const words = [...text.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return range.getBoundingClientRect();
    });
    const left = Math.min(...words.map((word) => word.left));
    const right = Math.max(...words.map((word) => word.right));
    for (let holder = text.parentElement; holder; holder = holder.parentElement) {
      if (scrollsSideways(holder) || isCutOnPurpose(holder)) return false;
      const box = holder.getBoundingClientRect();
      if (drawsABox(holder) && (left < box.left - SLACK || right > box.right + SLACK)) return true;
    }
    return false;
  }

  const found = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    const isShown = text.parentElement.checkVisibility({ visibilityProperty: true });
    if (isShown && text.data.trim() && sticksOut(text)) {
      found.push(text.data);
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) found.push('The page scrolls sideways');
  return found;
}

/** The texts and glyphs that run past the side of their card, their button or the screen. */
export const findOverflow = (page) => page.evaluate(listOverflow);
