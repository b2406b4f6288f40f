import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Locale} from '../../api/generated';
import {ListRow} from '../../components/ListRow';
import {OptionSheet, type Option} from '../../components/OptionSheet';
import {Pill} from '../../components/Pill';
import {useCoupons} from '../../hooks/coupons';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {getLanguage, LANGUAGE_NAMES, saveLanguage} from '../../i18n';
import {useRemindersEnabled} from '../../reminders/useRemindersEnabled';

const LANGUAGE_OPTIONS: Option<Locale>[] = [
  {value: 'ja', label: LANGUAGE_NAMES.ja},
  {value: 'en', label: LANGUAGE_NAMES.en},
];

export function CouponsRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: coupons = [], refetch} = useCoupons();
  useRefetchOnFocus(refetch);
  return (
    <ListRow
      icon={Ticket}
      title={t('coupons.title')}
      trailing={coupons.length > 0 && <Pill label={String(coupons.length)} />}
      onPress={() => navigation.navigate('Coupons')}
    />
  );
}

export function FavoritesRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Heart}
      title={t('favorites.title')}
      onPress={() => navigation.navigate('FavoriteClinics')}
    />
  );
}

export function NotificationsRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isEnabled = useRemindersEnabled();
  return (
    <ListRow
      icon={Bell}
      title={t('reminders.settings.title')}
      value={t(isEnabled ? 'myPage.on' : 'myPage.off')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}

export function LanguageRow() {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Globe}
        title={t('myPage.language')}
        value={LANGUAGE_NAMES[getLanguage()]}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title={t('myPage.language')}
        options={LANGUAGE_OPTIONS}
        value={getLanguage()}
        onChange={saveLanguage}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function PrivacyRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ShieldCheck}
      title={t('myPage.privacy.title')}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
