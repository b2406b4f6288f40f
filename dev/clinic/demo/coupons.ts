import {putCoupon, type Locale} from '../../../src/api/generated';
import {addDays, getToday, JAPAN_TIME_ZONE} from '../../../src/utils/dates';
import type {ClinicAccount} from '../clinicAccount';

const DEMO_COUPONS = [
  {
    title: {en: 'App booking offer', ja: 'アプリ予約限定クーポン'},
    discount: {discountYen: 1000},
    validDayCount: 6,
  },
  {
    title: {en: 'Seasonal offer', ja: '季節のキャンペーン'},
    discount: {discountPct: 20},
    validDayCount: 50,
  },
];

/** Gives each of the first clinics one public coupon. A second run extends its validity. */
export async function publishDemoCoupons(
  clinics: ClinicAccount[],
  language: Locale,
): Promise<void> {
  const today = getToday(JAPAN_TIME_ZONE);
  for (const [index, {client}] of clinics.entries()) {
    const coupon = DEMO_COUPONS[index];
    if (coupon) {
      await putCoupon({
        client,
        path: {externalId: 'public-offer'},
        body: {
          ...coupon.discount,
          title: coupon.title[language],
          validUntil: `${addDays(today, coupon.validDayCount)}T00:00:00+09:00`,
        },
      });
    }
  }
}
