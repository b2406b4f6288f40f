import {useSyncExternalStore} from 'react';
import {useAccount} from '../context/AccountContext';

type Draft<Value> = {
  draft: Value | undefined;
  saveDraft(value: Value): void;
  deleteDraft(): void;
};

/** Unsent input of this account, which survives leaving the screen and restarting the app. */
export function useDraft<Value>(name: string): Draft<Value> {
  const {drafts} = useAccount();
  return {
    draft: useSyncExternalStore(drafts.addListener, () =>
      drafts.getValue<Value>(name),
    ),
    saveDraft: value => drafts.setValue(name, value),
    deleteDraft: () => drafts.deleteValue(name),
  };
}
