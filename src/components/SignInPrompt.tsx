import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {ScrollContent} from './ScrollContent';

/** Tells a guest what a tab shows after signing in. */
export function SignInPrompt(props: Omit<EmptyStateProps, 'action'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        {...props}
        action={{
          label: t('auth.signIn'),
          onPress: () => navigation.navigate('Welcome'),
        }}
      />
    </ScrollContent>
  );
}
