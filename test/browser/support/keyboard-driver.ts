import { type Locator } from '@playwright/test';

import { AppDriver } from './app-driver';

const MAX_TAB_PRESSES = 80;

/** An AppDriver that sends only keyboard events. */
export class KeyboardDriver extends AppDriver {
  async tabTo(locator: Locator) {
    for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
      if (await locator.evaluate((element) => element === document.activeElement)) return;
      await this.page.keyboard.press('Tab');
    }
    throw new Error(`${locator} was not focused after ${MAX_TAB_PRESSES} Tab presses.`);
  }

  async activate(locator: Locator) {
    await this.tabTo(locator);
    const isButton = (await locator.getAttribute('role')) === 'button';
    await this.page.keyboard.press(isButton ? 'Enter' : 'Space');
  }

  async fillField(name, value) {
    await this.tabTo(this.getField(name));
    await this.page.keyboard.type(value);
  }
}
