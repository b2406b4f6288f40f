import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {UserRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {Column} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {radius, type Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';

export function ProfileHeader({user}: {user: UserRead}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={`${t('myPage.profile.title')}, ${user.displayName}, ${user.email}`}
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.row}>
      <View style={styles.avatar}>
        <Avatar subject={{name: user.displayName}} size={56} />
      </View>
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

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    avatar: {
      borderWidth: 2,
      borderColor: colors.onHeader,
      borderRadius: radius.pill,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 16,
      paddingHorizontal: 4,
      paddingBottom: 4,
    },
  });
