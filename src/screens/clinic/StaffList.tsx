import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {StaffRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {HorizontalScroll} from '../../components/HorizontalScroll';

const CARD_WIDTH = 114;

export function StaffList({staff}: {staff: StaffRead[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const width = CARD_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('clinic.practitioners')}
      </AppText>
      <HorizontalScroll>
        {staff.map(member => (
          <Card
            key={member.id}
            padding={10}
            gap={3}
            style={[styles.card, {width}]}
            onPress={() =>
              navigation.navigate('StaffProfile', {
                clinicId: member.clinicId,
                staffId: member.id,
              })
            }>
            <Avatar subject={member} size={60} />
            <AppText bold centered variant="secondary" numberOfLines={2}>
              {member.name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t('clinic.staff.experience', {count: member.years})}
            </AppText>
          </Card>
        ))}
      </HorizontalScroll>
    </>
  );
}

const styles = StyleSheet.create({card: {alignItems: 'center'}});
