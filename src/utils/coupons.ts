import type {CouponRead} from '../api/generated';
import {i18n} from '../i18n';
import {DAY_MS, getWallClock, type LocalDate} from './dates';
import {formatYen} from './format';

/** The server computes the same, and refuses a booking whose total differs. */
export function computeDiscountYen(
  {discountPct, discountYen}: CouponRead,
  priceYen: number,
): number {
  return discountPct === null
    ? Math.min(discountYen ?? 0, priceYen)
    : Math.floor((priceYen * discountPct) / 100);
}

export function formatDiscount({discountPct, discountYen}: CouponRead): string {
  return discountYen === null
    ? i18n.t('coupons.percent', {percent: discountPct})
    : formatYen(discountYen);
}

/** `validUntil` is exclusive: a coupon that ends at midnight is last valid the day before. */
export function getLastValidDate({validUntil, clinic}: CouponRead): LocalDate {
  return getWallClock(Date.parse(validUntil) - 1, clinic.timeZone).date;
}

export function countRemainingDays(coupon: CouponRead, now: number): number {
  const today = getWallClock(now, coupon.clinic.timeZone).date;
  return (Date.parse(getLastValidDate(coupon)) - Date.parse(today)) / DAY_MS;
}

export function isCouponValidAt(coupon: CouponRead, time: number): boolean {
  return Date.parse(coupon.validUntil) > time;
}
