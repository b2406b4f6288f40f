import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {useClinicCoupons} from '../../hooks/coupons';
import {CouponCard} from '../coupons/CouponCard';

type Props = {clinicId: string; onSelect(couponId: string): void};

export function ClinicCoupons({clinicId, onSelect}: Props) {
  const {t} = useTranslation();
  const {data: coupons = []} = useClinicCoupons(clinicId);
  if (coupons.length === 0) {
    return null;
  }
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('coupons.title')}
      </AppText>
      {coupons.map(coupon => (
        <CouponCard
          key={coupon.id}
          coupon={coupon}
          onPress={() => onSelect(coupon.id)}
        />
      ))}
    </>
  );
}
