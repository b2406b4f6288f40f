import type {Page} from '@playwright/test';
import type {AuthResponse} from '../../src/api/generated';

/** The app in one browser context. A string names an element exactly; a RegExp, partly. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
  ) {}

  /** Starts the app, or restarts it with the data that it has stored. */
  async launchApp() {
    await this.page.goto(this.previewUrl);
  }

  async launchSignedIn({credentials}: {credentials: AuthResponse}) {
    await this.page.addInitScript(secret => {
      if (!localStorage.getItem('isInstalled')) {
        localStorage.setItem('isInstalled', 'true');
        localStorage.setItem('keychain', secret);
      }
    }, JSON.stringify(credentials));
    await this.launchApp();
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return this.page.getByRole(role, {name, exact: true});
  }

  getButton(name: string | RegExp) {
    return this.getControl('button', name);
  }

  getField(name: string) {
    return this.getControl('textbox', name);
  }

  getText(text: string | RegExp) {
    return this.page
      .getByText(text, {exact: true})
      .and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  }

  getTab(name: string) {
    return this.getControl('tab', new RegExp(`^${name}(,|$)`));
  }

  async openTab(name: string) {
    await this.getTab(name).click();
  }

  async openClinic(name: string) {
    await this.page.getByRole('searchbox').fill(name);
    await this.page.getByRole('button', {name}).click();
  }
}
