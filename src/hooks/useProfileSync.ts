import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {transientQueryOptions} from '../account/queryCache';
import {getUser, updateUser} from '../api/generated';
import {useAccount} from '../context/AccountContext';
import {getLanguage} from '../i18n';
import {PROFILE_KEY} from './profile';

/** Refreshes the stored user, and keeps the language of the server's mail equal to the app's. */
export function useProfileSync(): void {
  const {client, credentials} = useAccount();
  const {i18n} = useTranslation();
  useQuery({
    queryKey: [...PROFILE_KEY, i18n.language],
    async queryFn({signal}) {
      const locale = getLanguage();
      let user = (await getUser({client, signal})).data;
      if (user.locale !== locale) {
        user = (await updateUser({client, signal, body: {locale}})).data;
      }
      await credentials.saveUser(user);
      return user;
    },
    ...transientQueryOptions,
  });
}
