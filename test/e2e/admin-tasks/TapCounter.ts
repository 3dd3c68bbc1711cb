import type { Locator } from '@playwright/test';

/** Performs the user's steps of a task and counts them. A typed character and a long press are one tap each. */
export class TapCounter {
  tapCount = 0;

  async tap(target: Locator) {
    await target.click();
    this.tapCount += 1;
  }

  async longPress(target: Locator) {
    await target.click({ delay: 900 });
    this.tapCount += 1;
  }

  /** Types into an input that a counted tap has focused. */
  async typeText(input: Locator, text: string) {
    await input.page().keyboard.type(text);
    this.tapCount += text.length;
  }
}
