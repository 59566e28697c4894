import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MIN_TARGET = 44;

/** Runs in the page. A control is whatever has the role of one or shows a pointer. */
function faultyControls(minSize: number): string[] {
  const scope = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const pointer = (element: Element) => getComputedStyle(element).cursor === 'pointer';
  const native = 'a[href], button, input, textarea, select';
  const roles = ['button', 'link', 'radio', 'switch', 'tab', 'checkbox'].map((r) => `[role=${r}]`);
  const withRole = `${native}, ${roles.join()}`;

  return [...scope.querySelectorAll<HTMLElement>('*')].flatMap((element) => {
    const control =
      element.matches(withRole) || (pointer(element) && !pointer(element.parentElement!));
    const hidden = element.closest('[aria-hidden="true"], [inert]') || !element.checkVisibility();
    if (!control || hidden) return [];

    const name = element.getAttribute('aria-label') ?? element.innerText.trim();
    const { width, height } = element.getBoundingClientRect();
    const faults = [
      !element.matches(withRole) && 'has no role',
      !name && 'has no name',
      Math.min(width, height) < minSize - 0.01 && `is ${width} by ${height}`,
    ];
    return faults.filter(Boolean).map((fault) => `${name || element.outerHTML} ${fault}`);
  });
}

export async function accessFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  return [...serious, ...(await page.evaluate(faultyControls, MIN_TARGET))];
}

/**
 * Axe finds nothing serious, and every control on show has a role, a name and 44 points.
 * It looks again on a fault, since text that is still fading in lacks contrast.
 */
export const expectAccessible = (page: Page) =>
  expect.poll(() => accessFaults(page), { timeout: 45_000 }).toEqual([]);
