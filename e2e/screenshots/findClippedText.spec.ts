import { expect, test } from '@playwright/test';
import { findClippedText } from './findClippedText';

const TEXT = 'Standort mit der Mannschaft teilen';

const CASES = [
  [
    'an ellipsis',
    'width: 80px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis',
    'is clipped',
  ],
  [
    'a box that hides the second line',
    'width: 150px; height: 18px; overflow: hidden',
    'is clipped',
  ],
  ['a line past the right edge', 'margin-left: 300px; white-space: nowrap', 'overflows the screen'],
  ['a broken word', 'width: 50px; overflow-wrap: break-word', 'breaks inside a word'],
];

for (const [name, style, problem] of CASES) {
  test(`reports ${name}`, async ({ page }) => {
    await page.setContent(`<div style="${style}">${TEXT}</div>`);

    expect(await page.evaluate(findClippedText)).toEqual([{ text: TEXT, problem }]);
  });
}

test('reports a label that is wider than its button', async ({ page }) => {
  await page.setContent(
    `<div role="button" style="width: 80px; white-space: nowrap">${TEXT}</div>`,
  );

  expect(await page.evaluate(findClippedText)).toEqual([
    { text: TEXT, problem: 'overflows its control' },
  ]);
});

test('accepts text that scrolling reveals', async ({ page }) => {
  await page.setContent(`<div style="width: 150px; height: 18px; overflow: auto">${TEXT}</div>`);

  expect(await page.evaluate(findClippedText)).toEqual([]);
});
