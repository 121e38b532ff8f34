import type { Page } from '@playwright/test';

/** Words that are cut, broken or tiny, and targets too small for a thumb, on the screen or its topmost sheet. */
export const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const faults = new Set<string>();

    const boxesOf = (text: Text, from = 0, to = text.length) => {
      const range = new Range();
      range.setStart(text, from);
      range.setEnd(text, to);
      return [...range.getClientRects()];
    };

    const isCut = (text: Text) => {
      const boxes = boxesOf(text, 0, text.data.trimEnd().length);
      for (let frame = text.parentElement; frame; frame = frame.parentElement) {
        const { overflowX, webkitLineClamp } = getComputedStyle(frame);
        const { left, right, bottom } = frame.getBoundingClientRect();
        if (webkitLineClamp !== 'none' && boxes.some((box) => box.top + box.height / 2 > bottom)) return true;
        if (overflowX === 'auto' || overflowX === 'scroll') return false;
        if (overflowX === 'visible') continue;
        // The space at the end of a line may hang outside.
        if (boxes.some((box) => box.width > 6 && (box.left < left - 1 || box.right > right + 0.1))) return true;
      }
      return false;
    };

    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let text; (text = walker.nextNode() as Text);) {
      const holder = text.parentElement!;
      if (!text.data.trim() || !holder.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
      if (isCut(text)) faults.add(`cut: ${text.data.slice(0, 60)}`);
      if (parseFloat(getComputedStyle(holder).fontSize) < 11) faults.add(`tiny: ${text.data.slice(0, 60)}`);
      for (const { 0: word, index } of text.data.matchAll(/[\p{L}\p{M}]{2,}/gu)) {
        const tops = boxesOf(text, index, index + word.length).map((box) => box.top);
        if (Math.max(...tops) - Math.min(...tops) > 8) faults.add(`broken: ${word}`);
      }
    }

    const ROLES = ['button', 'link', 'tab', 'radio', 'switch', 'checkbox', 'menuitem'];
    for (const target of root.querySelectorAll<HTMLElement>(ROLES.map((role) => `[role=${role}]`).join())) {
      if (!target.checkVisibility() || getComputedStyle(target).display === 'inline') continue;
      if (Math.min(target.offsetWidth, target.offsetHeight) < 44) {
        faults.add(`small target: ${target.ariaLabel ?? target.innerText}`);
      }
    }
    return [...faults];
  });
