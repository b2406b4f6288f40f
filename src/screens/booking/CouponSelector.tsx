import Ticket from 'lucide-react-native/icons/ticket';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {OptionSheet} from '../../components/OptionSheet';
import {TextButton} from '../../components/TextButton';
import {formatDiscount, getLastValidDate} from '../../utils/coupons';
import {formatDate, joinDetails} from '../../utils/format';
import type {CouponChoice} from './useCouponChoice';

export function CouponSelector({choice}: {choice: CouponChoice}) {
  const {coupon, validCoupons, isFromReplacedBooking, selectCoupon} = choice;
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = validCoupons.map(option => ({
    value: option.id,
    label: option.title,
    description: joinDetails(
      t('coupons.discountOff', {discount: formatDiscount(option)}),
      t('coupons.until', {date: formatDate(getLastValidDate(option))}),
    ),
  }));

  return (
    <>
      {coupon ? (
        <ListRow
          icon={Ticket}
          title={coupon.title}
          subtitle={t(
            isFromReplacedBooking ? 'coupons.carriedOver' : 'coupons.applied',
          )}
          trailing={
            <TextButton
              label={t('common.change')}
              aria-label={t('coupons.change')}
              onPress={() => setIsOpen(true)}
            />
          }
        />
      ) : (
        <ListRow
          icon={Ticket}
          title={t('coupons.use')}
          subtitle={t('coupons.available', {count: validCoupons.length})}
          onPress={() => setIsOpen(true)}
        />
      )}
      <OptionSheet
        visible={isOpen}
        title={t('coupons.title')}
        options={[...options, {value: null, label: t('coupons.none')}]}
        value={coupon?.id ?? null}
        onChange={selectCoupon}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
