import path from 'node:path';
import {createInstance} from 'i18next';
import {DEMO_CLINICS} from '../../dev/clinic/demo/clinics';
import {publishDemoClinic} from '../../dev/clinic/demo/publishClinic';
import {PROJECT_DIRECTORY} from '../../dev/stack/settings';
import {getClinic, listOpenSlots} from '../../src/api/generated';
import * as resources from '../../src/i18n/resources';
import {buildTokyoTime} from '../support/clinics';
import {test as base} from '../support/fixtures';
import {bookThroughApi} from '../support/patients';
import {setTextScale} from './textScale';

const STANDARD_PHONE = {
  viewport: {width: 390, height: 844},
  insets: {top: 47, bottom: 34},
};
const SMALL_PHONE = {
  viewport: {width: 320, height: 568},
  insets: {top: 20, bottom: 0},
};
// `light` is last, so that a test continues in it.
const VARIANTS = {
  dark: {...STANDARD_PHONE, colorScheme: 'dark'},
  small: {...SMALL_PHONE, colorScheme: 'light'},
  'large-text': {...STANDARD_PHONE, colorScheme: 'light', textScale: 2},
  light: {...STANDARD_PHONE, colorScheme: 'light'},
};
const RENDER_DELAY_MS = 350;

export const test = base.extend({
  /** Aoba, Tsukikage and Stride from the demo data, each with its account and its details. */
  demoClinics: [
    async ({stack}, provideFixture) => {
      const publishing = DEMO_CLINICS.slice(0, 3).map(async demoClinic => {
        const account = await publishDemoClinic(stack, demoClinic);
        const {data} = await getClinic({
          client: account.client,
          path: {id: account.clinicId},
        });
        return {...account, ...data};
      });
      await provideFixture(await Promise.all(publishing));
    },
    {scope: 'worker', timeout: 180_000},
  ],

  t: async ({language}, provideFixture) =>
    provideFixture(
      await createInstance().init({
        lng: language,
        resources: {[language]: {translation: resources[language]}},
        interpolation: {escapeValue: false},
      }),
    ),

  /** Writes `screenshots/<language>-<variant>/<name>.png` once `expectedElement` is visible. */
  captureScreen: async ({page, language}, provideFixture) => {
    const devtools = await page.context().newCDPSession(page);
    async function applyVariant({
      viewport,
      insets,
      colorScheme,
      textScale = 1,
    }) {
      await page.emulateMedia({colorScheme, reducedMotion: 'reduce'});
      await devtools.send('Emulation.setSafeAreaInsetsOverride', {insets});
      await page.setViewportSize(viewport);
      await setTextScale(page, textScale);
    }

    await applyVariant(VARIANTS.light);
    await provideFixture(async (name, expectedElement) => {
      await base.expect(expectedElement.first()).toBeVisible();
      for (const [variantName, variant] of Object.entries(VARIANTS)) {
        await applyVariant(variant);
        await page.waitForTimeout(RENDER_DELAY_MS);
        await page.screenshot({
          path: path.join(
            PROJECT_DIRECTORY,
            'screenshots',
            `${language}-${variantName}`,
            `${name}.png`,
          ),
        });
      }
    });
  },
});

export function stallRequests(page, url: RegExp) {
  return page.route(url, () => {});
}

export function failRequests(page, url: RegExp) {
  return page.route(url, route =>
    route.fulfill({
      status: 500,
      json: {code: 'internal_error', message: 'Injected failure'},
    }),
  );
}

/** Books the first menu and practitioner of a demo clinic, `dayOffset` or more days ahead. */
export async function bookDemoVisit(
  patient,
  clinic,
  dayOffset = 1,
  overrides = {},
) {
  const menuId = clinic.menus[0].id;
  const {data} = await listOpenSlots({
    client: patient.client,
    path: {id: clinic.id},
    query: {menuId, staffId: clinic.staff[0].id},
  });
  const slot = data.items.find(
    ({start}) =>
      Date.parse(start) > Date.parse(buildTokyoTime('00:00', dayOffset)),
  );
  return bookThroughApi(patient, {slotId: slot.id, menuId, ...overrides});
}
