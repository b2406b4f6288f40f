import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import type {CouponRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {Pill} from '../../components/Pill';
import {useNow} from '../../hooks/useNow';
import {radius, type Theme} from '../../theme/tokens';
import {useStyles, useTheme} from '../../theme/useTheme';
import {
  countRemainingDays,
  formatDiscount,
  getLastValidDate,
} from '../../utils/coupons';
import {formatDate} from '../../utils/format';

const EXPIRY_WARNING_DAY_COUNT = 7;

function ExpiryPill({coupon}: {coupon: CouponRead}) {
  const {t} = useTranslation();
  const count = countRemainingDays(coupon, useNow());
  if (count > EXPIRY_WARNING_DAY_COUNT) {
    const date = formatDate(getLastValidDate(coupon));
    return (
      <Pill tone="neutral" icon={Clock} label={t('coupons.until', {date})} />
    );
  }
  const label =
    count > 0 ? t('coupons.daysLeft', {count}) : t('coupons.endsToday');
  return <Pill tone="warning" icon={Clock} label={label} />;
}

function DashedDivider() {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.divider}>
      <Svg width="100%" height="100%">
        <Line
          x1="100%"
          x2="100%"
          y2="100%"
          stroke={colors.card}
          strokeWidth={4}
          strokeDasharray="5 5"
        />
      </Svg>
    </View>
  );
}

type Props = {coupon: CouponRead; showsClinic?: boolean; onPress(): void};

export function CouponCard({coupon, showsClinic, onPress}: Props) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card padding={0} onPress={onPress}>
      <Row gap={0} align="stretch">
        <Column align="center" justify="center" style={styles.discount}>
          <AppText centered variant="title" color="linkText">
            {formatDiscount(coupon)}
          </AppText>
          <AppText bold variant="caption" color="linkText">
            {t('coupons.off')}
          </AppText>
          <DashedDivider />
        </Column>
        <Row fill gap={4} style={styles.details}>
          <Column fill gap={6} align="flex-start">
            <View>
              <AppText bold>{coupon.title}</AppText>
              {showsClinic && (
                <AppText variant="secondary" color="textMuted">
                  {coupon.clinic.name}
                </AppText>
              )}
            </View>
            <ExpiryPill coupon={coupon} />
          </Column>
          <Icon icon={ChevronRight} color="textMuted" />
        </Row>
      </Row>
    </Card>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    discount: {
      minWidth: 108,
      maxWidth: '50%',
      padding: 8,
      borderTopLeftRadius: radius.card,
      borderBottomLeftRadius: radius.card,
      backgroundColor: colors.primaryTint,
    },
    divider: {position: 'absolute', top: 0, right: 0, bottom: 0, width: 2},
    details: {paddingVertical: 14, paddingLeft: 14, paddingRight: 8},
  });
