import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {useTranslation} from 'react-i18next';
import {useReanimatedKeyboardAnimation} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Avatar} from '../../components/Avatar';
import {FallbackScreen} from '../../components/FallbackScreen';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useClinic} from '../../hooks/clinics';
import {useThread} from '../../hooks/threads';
import type {ScreenProps} from '../../navigation/routes';
import {ThreadSkeleton} from './ChatSkeletons';
import {Composer} from './Composer';
import {ThreadContent} from './ThreadContent';

/** Takes the height by which the keyboard lifts the composer, so that it covers no message. */
function KeyboardSpacer() {
  const {bottom} = useSafeAreaInsets();
  const {height, progress} = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({
    height: -height.value - progress.value * bottom,
  }));
  return <Animated.View style={spacerStyle} />;
}

export function ChatThreadScreen({
  route,
  navigation,
}: ScreenProps<'ChatThread'>) {
  const {t} = useTranslation();
  const {clinicId} = route.params;
  const threadQuery = useThread(clinicId);
  const clinicQuery = useClinic(clinicId);
  const thread = threadQuery.data;
  // A clinic that is no longer listed has no details, but its thread stays readable.
  const clinic = thread?.clinic ?? clinicQuery.data;

  if (thread === undefined || !clinic) {
    return (
      <FallbackScreen
        title={clinic?.name ?? t('common.tabs.Chat')}
        query={thread === undefined ? threadQuery : clinicQuery}
        skeleton={<ThreadSkeleton />}
      />
    );
  }
  return (
    <Screen
      key={clinicId}
      header={
        <ScreenHeader
          title={clinic.name}
          leading={<Avatar subject={clinic} size={36} />}
          trailing={
            clinicQuery.data && (
              <IconButton
                icon={CalendarPlus}
                color="onHeader"
                label={t('chat.bookVisit')}
                onPress={() => navigation.navigate('SlotPicker', {clinicId})}
              />
            )
          }
        />
      }
      footer={<Composer clinic={clinic} />}>
      <ThreadContent clinic={clinic} thread={thread} />
      <KeyboardSpacer />
    </Screen>
  );
}
