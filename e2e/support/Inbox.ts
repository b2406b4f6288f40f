import {expect} from '@playwright/test';

/** The mail that the Celery worker delivered over SMTP. */
export class Inbox {
  constructor(private readonly port: number) {}

  async listMails(recipient: string, subject: RegExp) {
    const mails = await (
      await fetch(`http://127.0.0.1:${this.port}/api/email`)
    ).json();
    return mails.filter(
      mail => mail.to[0].address === recipient && subject.test(mail.subject),
    );
  }

  async waitForCode(recipient: string, subject: RegExp): Promise<string> {
    await expect
      .poll(() => this.listMails(recipient, subject), {timeout: 60_000})
      .not.toEqual([]);
    return (await this.listMails(recipient, subject))
      .at(-1)
      .text.match(/^\d{6}$/m)[0];
  }
}
