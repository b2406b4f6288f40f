import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState, type EmptyStateProps} from './EmptyState';

/** An empty state whose next action is the Search tab. */
export function FindClinicPrompt(props: Omit<EmptyStateProps, 'action'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{
        label: t('common.findClinic'),
        onPress: () =>
          navigation.navigate('Home', {screen: 'Search'}, {pop: true}),
      }}
    />
  );
}
