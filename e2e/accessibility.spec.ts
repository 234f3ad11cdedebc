import { accessFaults } from './support/access';
import { expect, test } from './support/fixtures';
import { TOURS } from './support/tours';

for (const [name, tour] of Object.entries(TOURS)) {
  test(`${name}: axe finds nothing serious, and every control is 44 points`, async ({ page, server }) => {
    test.slow();
    await tour(
      page,
      async (screen, sign) => {
        await expect(sign).toBeVisible();
        // Polled, because something that is still fading in has too little contrast.
        await expect.poll(() => accessFaults(page), { message: screen, timeout: 45_000 }).toEqual([]);
      },
      server,
    );
  });
}
