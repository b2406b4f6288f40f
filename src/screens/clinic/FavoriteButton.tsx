import Heart from 'lucide-react-native/icons/heart';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {useFavoriteClinics, useSetFavorite} from '../../hooks/favorites';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useRequireSignIn} from '../../navigation/useRequireSignIn';

type Props = {clinicId: string; isOverPhoto?: boolean};

export function FavoriteButton({clinicId, isOverPhoto}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const {data: favorites = []} = useFavoriteClinics();
  const setFavorite = useSetFavorite(clinicId);
  const [pendingValue, setPendingValue] = useState(false);
  const isFavorite = setFavorite.isPending
    ? pendingValue
    : favorites.some(({id}) => id === clinicId);
  const colorOverPhoto = isFavorite ? 'beauty' : 'text';

  function toggleFavorite() {
    setPendingValue(!isFavorite);
    setFavorite.submit(!isFavorite);
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavorite}
      label={t('favorites.toggle')}
      icon={Heart}
      filled={isFavorite}
      color={isOverPhoto ? colorOverPhoto : 'onHeader'}
      background={isOverPhoto ? 'card' : undefined}
      disabled={!isOnline || setFavorite.isPending}
      onPress={() => requireSignIn(toggleFavorite)}
    />
  );
}
