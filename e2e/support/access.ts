import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const TOUCH_TARGET = 44;

const CONTROLS =
  'button, input, textarea, a[href], [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link], [role=slider]';

/** What axe finds serious or critical, which includes controls without a name and weak contrast. */
async function axeFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

function smallControls(page: Page): Promise<string[]> {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map((control) => {
            const name = control.ariaLabel ?? control.textContent;
            return `“${name}” is ${control.offsetWidth} × ${control.offsetHeight}`;
          }),
      TOUCH_TARGET,
    );
}

export async function accessFaults(page: Page): Promise<string[]> {
  return [...(await axeFaults(page)), ...(await smallControls(page))];
}
