import { expect, test } from '../support/browser.mjs';
import { layoutFaults } from '../support/layoutFaults.mjs';

test("the screenshots' layout check finds each kind of fault, and passes an ellipsis", async ({
  page,
}) => {
  await page.setContent(`
    <p style="width: 40px; background: grey; white-space: nowrap">too long for this</p>
    <p style="width: 40px; overflow-wrap: break-word">Temperature</p>
    <div>under</div><div style="margin-top: -1em">over</div>
    <p dir="auto" style="width: 40px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis">a long name</p>
  `);
  expect(await page.evaluate(layoutFaults)).toEqual([
    '"too long for this" leaves its surface',
    '"Temperature" is split in "Temperature"',
    '"over" lies on "under"',
  ]);
});
