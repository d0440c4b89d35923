import type {Page} from '@playwright/test';

/**
 * Text that is cut off at the side without an ellipsis, numbers cut or broken, and controls too small for a
 * thumb, or at a desk for a mouse.
 */
export const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const faults: string[] = [];
    const inFront = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [inert]');

    const smallest = innerWidth < 900 ? 48 : 32;
    for (const control of document.querySelectorAll('[role=button], [role=tab], [role=radio], [role=checkbox]')) {
      const {offsetWidth: width, offsetHeight: height} = control as HTMLElement;
      if (inFront(control) && Math.min(width, height) < smallest) {
        faults.push(`${width}×${height}: ${control.ariaLabel ?? control.textContent}`);
      }
    }

    for (const text of document.querySelectorAll('[dir=auto]:not(input, textarea)')) {
      const {textOverflow} = getComputedStyle(text);
      if (!inFront(text)) continue;
      const isFigure = /^[-−+₫\d.,\s]+$/.test(text.textContent!);
      if (isFigure && text.scrollWidth > text.clientWidth) faults.push(`Cut off: ${text.textContent}`);
      if (textOverflow === 'ellipsis') continue;
      const letters = new Range();
      letters.selectNodeContents(text);
      const {left, right, width} = letters.getBoundingClientRect();
      for (let holder = text.parentElement; holder && width > 0; holder = holder.parentElement) {
        if (getComputedStyle(holder).overflowX === 'auto') break;
        const room = holder.getBoundingClientRect();
        const overhang = Math.max(right - room.right, room.left - left);
        // A badge or an icon may reach into its card's padding, but not off the screen.
        if (room.width > 0 && overhang > (room.width < innerWidth ? 16 : 0)) {
          faults.push(`Cut off: ${text.textContent}`);
          break;
        }
      }
    }

    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = texts.nextNode(); node; node = texts.nextNode()) {
      for (const {0: number, index} of node.textContent!.matchAll(/\d+([.,]\d+)+/g)) {
        const digits = new Range();
        digits.setStart(node, index);
        digits.setEnd(node, index + number.length);
        const lines = new Set([...digits.getClientRects()].map(({top}) => top));
        if (lines.size > 1 && inFront(node.parentElement!)) faults.push(`Broken: ${number}`);
      }
    }
    return faults;
  });

/** As a user does in the browser's settings. It holds from the next page load. */
export async function doubleTextSize(page: Page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', {fontSizes: {standard: 32}});
}
