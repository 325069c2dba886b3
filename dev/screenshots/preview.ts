import path from 'node:path';

import escapeRegExp from 'lodash/escapeRegExp';
import type { Locator, Page } from 'playwright-core';

import { PORTS } from '../addresses';
import { LOGINS, PASSWORD } from '../logins';

export const PREVIEW_URL = `http://localhost:${PORTS.expo}`;

const BUNDLING_MS = 180_000;
const ANIMATION_MS = 900;

/** The dev preview in a browser, driven by the labels of its controls. */
export class Preview {
  private constructor(
    readonly page: Page,
    private readonly folder: string,
  ) {}

  static async open(page: Page, folder: string): Promise<Preview> {
    page.on('pageerror', (error) => console.error(error));
    await page.goto(PREVIEW_URL, { timeout: BUNDLING_MS });
    return new Preview(page, folder);
  }

  /** The topmost control with this label, or with a label that goes on from it after a comma. */
  control(label: string): Locator {
    const name = new RegExp(`^${escapeRegExp(label)}($|[,:] )`);
    const exposed = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByLabel(name).and(exposed).filter({ visible: true }).last();
  }

  async tap(...labels: string[]): Promise<void> {
    for (const label of labels) await this.control(label).click();
  }

  type(label: string, text: string): Promise<void> {
    return this.control(label).fill(text);
  }

  see(text: string): Promise<void> {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async scroll(distance: number): Promise<void> {
    await this.page.mouse.move(10, 300);
    await this.page.mouse.wheel(0, distance);
  }

  async signIn(login: keyof typeof LOGINS): Promise<void> {
    await this.type('E-mail', LOGINS[login].email);
    await this.type('Password', PASSWORD);
    await this.tap('Sign in');
    await this.see('Discover');
  }

  async search(query: string): Promise<void> {
    await this.tap('Search', 'Search');
    await this.type('Albums, artists and people', query);
  }

  async shoot(name: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_MS);
    await this.page.screenshot({ path: path.join(this.folder, `${name}.png`) });
  }

  /** Taps its way to a screen and takes its picture. */
  async visit(name: string, ...labels: string[]): Promise<void> {
    await this.tap(...labels);
    await this.shoot(name);
  }
}
