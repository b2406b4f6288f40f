import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Leaf from 'lucide-react-native/icons/leaf';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {AppText} from '../components/AppText';
import {BottomBar} from '../components/BottomBar';
import {CountBadge} from '../components/CountBadge';
import {Icon} from '../components/Icon';
import {TAB_ROLE, Touchable} from '../components/Touchable';
import {radius, type Theme} from '../theme/tokens';
import {useStyles} from '../theme/useTheme';
import type {TabRoutes} from './routes';

const TAB_ICONS = {
  Search,
  Bookings: CalendarDays,
  Chat: MessageCircle,
  Records: ClipboardList,
  SelfCare: Leaf,
  MyPage: CircleUserRound,
};

type TabProps = {
  name: keyof TabRoutes;
  isSelected: boolean;
  unreadCount: number;
  onPress(): void;
};

function TabButton({name, isSelected, unreadCount, onPress}: TabProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'linkText' : 'textMuted';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={
        unreadCount
          ? `${label}, ${t('common.unreadCount', {count: unreadCount})}`
          : label
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={TAB_ICONS[name]} size={22} color={color} />
        <View style={styles.badge}>
          <CountBadge count={unreadCount} />
        </View>
      </View>
      <AppText
        bold={isSelected}
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const styles = useStyles(createStyles);
  if (useKeyboardState(keyboard => keyboard.isVisible)) {
    return <BottomBar />;
  }
  return (
    <View style={[styles.background, {paddingBottom: insets.bottom}]}>
      <BottomBar>
        <View role="tablist" style={styles.bar}>
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              name={route.name as keyof TabRoutes}
              isSelected={index === state.index}
              unreadCount={Number(
                descriptors[route.key]?.options.tabBarBadge ?? 0,
              )}
              onPress={() => navigation.navigate(route.name)}
            />
          ))}
        </View>
      </BottomBar>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    background: {backgroundColor: colors.card},
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: 1,
      paddingTop: 7,
      paddingBottom: 5,
    },
    indicator: {
      paddingHorizontal: 13,
      paddingVertical: 3,
      borderRadius: radius.card,
    },
    selectedIndicator: {backgroundColor: colors.primaryTint},
    badge: {position: 'absolute', top: -3, right: 0},
    label: {fontSize: 10.5, letterSpacing: -0.2},
  });
