import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {UserRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {Column} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';

export function ProfileHeader({user}: {user: UserRead}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${t('myPage.profile.title')}, ${user.displayName}, ${user.email}`}
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.row}>
      <Avatar subject={{name: user.displayName}} size={60} />
      <Column fill>
        <AppText variant="heading" color="onHeader" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="secondary" color="onHeader" numberOfLines={1}>
          {user.email}
        </AppText>
      </Column>
      <Icon icon={Pencil} size={22} color="onHeader" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 4,
    paddingBottom: 4,
  },
});
