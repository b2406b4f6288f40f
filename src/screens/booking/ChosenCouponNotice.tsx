import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useClinicCoupons} from '../../hooks/coupons';
import {getLastValidDate} from '../../utils/coupons';
import {formatDate} from '../../utils/format';

type Props = {clinicId: string; couponId: string};

export function ChosenCouponNotice({clinicId, couponId}: Props) {
  const {t} = useTranslation();
  const coupon = useClinicCoupons(clinicId).data?.find(
    ({id}) => id === couponId,
  );
  if (!coupon) {
    return null;
  }
  const date = formatDate(getLastValidDate(coupon));
  return (
    <Notice
      icon={Ticket}
      message={t('coupons.chosen', {title: coupon.title, date})}
    />
  );
}
