// Runs in the page. Lists what is wrong with the controls and the text of the top screen or sheet.
window.inspectPage = ({ strings, namespaces, target }) => {
  const CONTROLS =
    'button, input, textarea, a[href], [role=button], [role=link], [role=tab], [role=checkbox], [role=radio], [role=switch]';
  const RAW = new RegExp(
    `\\b(${namespaces.join('|')})\\.\\w{2,}|\\{\\{|\\bundefined\\b|\\bNaN\\b|\\[object `,
  );
  const SLACK = 1;

  const top = [...document.querySelectorAll('[role=dialog]')].at(-1);
  const scope = top ?? document.body;
  const faults = new Set();
  const report = (fault, text) =>
    faults.add(`${fault}: "${text.trim().slice(0, 70)}"`);
  const isShown = element =>
    element.checkVisibility({ opacityProperty: true }) &&
    element.getBoundingClientRect().width > 0;

  const wordings = strings.map(string =>
    string.split(/\{\{.*?\}\}/).filter(part => /\p{L}{3}/u.test(part)),
  );
  /** The app's own words must show whole. A title or a name may end in an ellipsis. */
  const isOurs = text =>
    wordings.some(parts => parts.length === 1 && parts[0] === text);

  function inspectControl(control) {
    const label = control.getAttribute('aria-label') ?? control.textContent;
    if (!label.trim()) {
      report('no label', control.outerHTML);
    }
    if (RAW.test(label)) {
      report('raw key', label);
    }
    if (Math.min(control.offsetWidth, control.offsetHeight) < target - SLACK) {
      report(`target ${control.offsetWidth} x ${control.offsetHeight}`, label);
    }
    if (control.placeholder && control.tagName === 'INPUT') {
      const { font, paddingLeft, paddingRight } = getComputedStyle(control);
      const pen = new OffscreenCanvas(1, 1).getContext('2d');
      pen.font = font;
      const room =
        control.clientWidth -
        parseFloat(paddingLeft) -
        parseFloat(paddingRight);
      if (pen.measureText(control.placeholder).width > room + SLACK) {
        report('placeholder clipped', control.placeholder);
      }
    }
  }

  function rangeOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  /** Follows text outwards until a box scrolls it, shortens it on purpose, or cuts it off. */
  function clippingOf(node) {
    const text = rangeOf(node).getBoundingClientRect();
    let scrollsDown = false;
    for (let box = node.parentElement; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.overflowX === 'auto') {
        return null;
      }
      // A ruler beside a scrolling area is moved along with it, by a transform.
      scrollsDown ||= style.overflowY === 'auto' || style.transform !== 'none';
      const edge = box.getBoundingClientRect();
      const leeway = parseFloat(style.fontSize) / 3;
      const isWide =
        text.left < edge.left - leeway || text.right > edge.right + leeway;
      const isTall =
        !scrollsDown &&
        (text.top < edge.top - leeway || text.bottom > edge.bottom + leeway);
      const shortens =
        style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
      if (shortens) {
        const isCut = box.scrollWidth > box.clientWidth || isTall;
        return isCut && isOurs(node.data) ? 'shortened' : null;
      }
      if (style.overflowX !== 'visible' && (isWide || isTall)) {
        return isWide ? 'overflows sideways' : 'clipped';
      }
    }
    return null;
  }

  function inspectText(node) {
    if (RAW.test(node.data)) {
      report('raw key', node.data);
    }
    const clipping = clippingOf(node);
    if (clipping) {
      report(clipping, node.data);
    } else if (isOurs(node.data)) {
      for (const { 0: word, index } of node.data.matchAll(/\p{L}+/gu)) {
        const lines = rangeOf(node, index, index + word.length);
        if (lines.getClientRects().length > 1) {
          report('word broken over two lines', word);
        }
      }
    }
  }

  [...scope.querySelectorAll(CONTROLS)].filter(isShown).forEach(inspectControl);
  const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (
      node.data &&
      node.parentElement.closest('#root, [role=dialog]') &&
      !node.parentElement.closest('[dir=auto], textarea')
    ) {
      report(
        'text outside a Text, which a phone refuses',
        node.parentElement.textContent,
      );
    }
    if (node.data.trim() && isShown(node.parentElement)) {
      inspectText(node);
    }
  }
  return [...faults];
};
