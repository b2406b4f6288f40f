import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Skeleton} from '../../components/Skeleton';
import type {ColorName} from '../../theme/tokens';
import {formatYen} from '../../utils/format';
import {CouponSelector} from './CouponSelector';
import type {CouponChoice} from './useCouponChoice';

type PriceLineProps = {label: string; amount: string; color?: ColorName};

function PriceLine({label, amount, color}: PriceLineProps) {
  return (
    <Row accessible justify="space-between">
      <AppText variant="secondary" color="textMuted">
        {label}
      </AppText>
      <AppText variant="secondary" color={color}>
        {amount}
      </AppText>
    </Row>
  );
}

function CouponNotice({choice}: {choice: CouponChoice}) {
  const {query, isSelectionInvalid, isFromReplacedBooking} = choice;
  const {t} = useTranslation();
  if (query.isLoadingError) {
    return (
      <Notice
        tone="warning"
        icon={Ticket}
        message={t('coupons.loadFailed')}
        onPress={query.refetch}
      />
    );
  }
  const message = t(
    isFromReplacedBooking ? 'coupons.notCarriedOver' : 'coupons.notValid',
  );
  return (
    isSelectionInvalid && (
      <Notice tone="warning" icon={Ticket} message={message} />
    )
  );
}

type Props = {priceYen: number; totalYen: number; couponChoice: CouponChoice};

export function PriceCard({priceYen, totalYen, couponChoice}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <CouponNotice choice={couponChoice} />
      <ListCard>
        {couponChoice.validCoupons.length > 0 && (
          <CouponSelector choice={couponChoice} />
        )}
        <Column gap={4} style={styles.prices}>
          {couponChoice.coupon && (
            <>
              <PriceLine
                label={t('booking.confirm.menuPrice')}
                amount={formatYen(priceYen)}
              />
              <PriceLine
                label={t('booking.confirm.discount')}
                amount={`−${formatYen(priceYen - totalYen)}`}
                color="success"
              />
            </>
          )}
          <Row accessible justify="space-between">
            <AppText bold>{t('booking.confirm.total')}</AppText>
            {couponChoice.isSelectionLoading ? (
              <Skeleton width={72} height={26} />
            ) : (
              <AppText variant="heading">{formatYen(totalYen)}</AppText>
            )}
          </Row>
        </Column>
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({prices: {paddingVertical: 12}});
