import {test as base} from '@playwright/test';
import {publishTestClinic} from './clinics';
import {Inbox} from './Inbox';
import {bookThroughApi, signUpTestPatient} from './patients';
import {Phone} from './Phone';
import {TestStack} from './TestStack';

export {expect} from '@playwright/test';

export const test = base.extend({
  language: ['en', {scope: 'worker', option: true}],

  stack: [
    async ({language}, provideFixture) => {
      const stack = new TestStack(language);
      try {
        await stack.startServers();
        await provideFixture(stack);
      } finally {
        await stack.stopServers();
      }
    },
    {scope: 'worker', timeout: 180_000},
  ],

  /** Using it also starts the Celery worker and beat. */
  inbox: [
    async ({stack}, provideFixture) => {
      stack.startBackgroundJobs();
      await provideFixture(new Inbox(stack.ports.inbox));
    },
    {scope: 'worker'},
  ],

  phone: ({page, stack}, provideFixture) =>
    provideFixture(new Phone(page, stack.previewUrl)),

  otherPhone: async ({browser, stack}, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(new Phone(await context.newPage(), stack.previewUrl));
    await context.close();
  },

  clinic: async ({stack}, provideFixture) =>
    provideFixture(await publishTestClinic(stack)),

  patient: async ({stack}, provideFixture) =>
    provideFixture(await signUpTestPatient(stack)),

  /** The confirmed booking of `patient` at `clinic`, tomorrow at 10:00. */
  booking: async ({patient, clinic}, provideFixture) =>
    provideFixture(
      await bookThroughApi(patient, {
        slotId: clinic.slots[0].id,
        menuId: clinic.menu.id,
      }),
    ),
});
