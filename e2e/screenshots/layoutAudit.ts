import type { Page } from '@playwright/test';
import { sizes } from '../../src/theme/layout';

// Each `list` function runs in the page, so it must reference nothing outside its own body.

/** The share of the window's height that a header, a footer and the tab bar must leave free. */
const MIN_CONTENT_FRACTION = 0.45;
const VISIBLE = ':visible:not([aria-hidden="true"] *, [aria-hidden="true"])';
const CONTROLS =
  ':is(input, textarea, [role="button"], [role="radio"], [role="checkbox"], [role="switch"], [role="tab"])';

function listSmallTargets(controls: HTMLElement[], minSize: number): string[] {
  return controls
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(
      ({ offsetWidth, offsetHeight, ariaLabel, textContent }) =>
        `${offsetWidth} x ${offsetHeight} target: ${ariaLabel ?? textContent}`,
    );
}

/** Words that wrap between two letters, or that cross an edge of the window. */
function listBrokenWords(texts: HTMLElement[]): string[] {
  return texts.flatMap((text) => {
    const canOverflow =
      getComputedStyle(text).textOverflow === 'ellipsis' || text.closest('[role="radiogroup"]');
    const nodes = [...text.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
    return nodes.flatMap((node) =>
      [...String(node.textContent).matchAll(/[\p{L}\d%]+/gu)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) return `split word: ${word}`;
        const { left, right } = range.getBoundingClientRect();
        return !canOverflow && (left < 0 || right > innerWidth) ? `clipped word: ${word}` : [];
      }),
    );
  });
}

function listShortScrollViews(views: HTMLElement[], minFraction: number): string[] {
  return views
    .filter((view) => getComputedStyle(view).overflowY === 'auto')
    .filter(({ clientHeight, scrollHeight }) => scrollHeight > clientHeight)
    .filter(({ clientHeight }) => clientHeight < innerHeight * minFraction)
    .map(({ clientHeight }) => `scroll view of height ${clientHeight}`);
}

/** Measures all mounted content of the focused screen, also what is scrolled out of view. */
export async function listLayoutFindings(page: Page): Promise<string[]> {
  const findings = await Promise.all([
    page.locator(CONTROLS + VISIBLE).evaluateAll(listSmallTargets, sizes.touchTarget),
    page.locator(`[dir]${VISIBLE}`).evaluateAll(listBrokenWords),
    page.locator(`div${VISIBLE}`).evaluateAll(listShortScrollViews, MIN_CONTENT_FRACTION),
  ]);
  return [...new Set(findings.flat())];
}
