import { expect } from 'vitest';

export const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

/** Once the text shows, every control has a name and a thumb's size, and none sticks out sideways. */
export async function expectSoundControls(page, text) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  const faulty = () =>
    page.evaluate(() => {
      const controls = [
        ...document.querySelectorAll(
          'button, input, [role=button], [role=switch], [role=radio], [role=link]',
        ),
      ].filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'));
      if (controls.length === 0) return ['no controls'];
      return controls.flatMap((control) => {
        const { width, height, right } = control.getBoundingClientRect();
        const name = control.getAttribute('aria-label') ?? control.textContent;
        const sound = /\p{L}/u.test(name) && Math.min(width, height) >= 43.5 && right <= innerWidth;
        return sound ? [] : [`${name}: ${width} × ${height}`];
      });
    });
  // A toast's button is scaled down while it fades in.
  await expect.poll(faulty, { message: String(text) }).toEqual([]);
}

/** How far the element or anything in it reaches past the screen's right edge. */
export const overhangOf = (locator) =>
  locator.evaluate(
    (box) =>
      Math.max(
        ...[box, ...box.querySelectorAll('*')].map(
          (part) => part.getBoundingClientRect().left + part.scrollWidth,
        ),
      ) - innerWidth,
  );
