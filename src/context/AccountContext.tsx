import {onlineManager, QueryClientProvider} from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {AccountScope, type EndReason} from '../account/AccountScope';
import {monitorConnectivity} from '../api/connectivity';
import type {UserRead} from '../api/generated';
import {i18n, restoreLanguage} from '../i18n';
import {showToast} from '../utils/toasts';
import {useDevice} from './DeviceContext';
import {useRequiredContext} from './useRequiredContext';

const AccountContext = createContext<AccountScope | null>(null);

export function useAccount(): AccountScope {
  return useRequiredContext(AccountContext, 'AccountContext');
}

/** Returns the signed-in patient, or null for a guest. */
export function useUser(): UserRead | null {
  const {credentials} = useAccount();
  return useSyncExternalStore(credentials.addListener, credentials.getUser);
}

function announceOffline(isOnline: boolean): void {
  if (!isOnline) {
    AccessibilityInfo.announceForAccessibility(i18n.t('common.offline'));
  }
}

type Props = {apiUrl: string; fallback: ReactNode; children: ReactNode};

export function AccountProvider({apiUrl, fallback, children}: Props) {
  const device = useDevice();
  const [scope, setScope] = useState<AccountScope | null>(null);
  const [storageError, setStorageError] = useState<unknown>(null);

  useEffect(() => monitorConnectivity(apiUrl), [apiUrl]);
  useEffect(() => onlineManager.subscribe(announceOffline), []);
  useEffect(() => () => scope?.releaseQueries(), [scope]);

  useEffect(() => {
    async function openScope() {
      const newScope = new AccountScope(apiUrl, device, reason => {
        replaceScope(newScope, reason).catch(setStorageError);
      });
      await newScope.restoreData();
      setScope(newScope);
    }

    async function replaceScope(endedScope: AccountScope, reason: EndReason) {
      // Showing the fallback unmounts every screen, with its state.
      setScope(null);
      await endedScope.eraseData(reason);
      await openScope();
      showToast({
        type: reason === 'expired' ? 'warning' : 'success',
        title: i18n.t(`auth.ended.${reason}`),
      });
    }

    restoreLanguage().then(openScope).catch(setStorageError);
  }, [apiUrl, device]);

  if (storageError) {
    throw storageError;
  }
  if (!scope) {
    return fallback;
  }
  return (
    <AccountContext key={scope.id} value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        {children}
      </QueryClientProvider>
    </AccountContext>
  );
}
