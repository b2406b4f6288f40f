import {useTranslation} from 'react-i18next';
import CouponsIllustration from '../../assets/illustrations/coupons.svg';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {CardListSkeleton} from '../../components/Skeleton';
import {FindClinicPrompt} from '../../components/FindClinicPrompt';
import {useCoupons} from '../../hooks/coupons';
import type {ScreenProps} from '../../navigation/routes';
import {CouponCard} from './CouponCard';

export function CouponsScreen({navigation}: ScreenProps<'Coupons'>) {
  const {t} = useTranslation();
  const query = useCoupons();
  return (
    <Screen title={t('coupons.title')}>
      <QueryList
        query={query}
        renderItem={coupon => (
          <CouponCard
            showsClinic
            coupon={coupon}
            onPress={() =>
              navigation.navigate('SlotPicker', {
                clinicId: coupon.clinicId,
                couponId: coupon.id,
              })
            }
          />
        )}
        skeleton={<CardListSkeleton imageSize={72} />}
        empty={
          <FindClinicPrompt
            illustration={CouponsIllustration}
            title={t('coupons.emptyTitle')}
            message={t('coupons.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
