import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';

/** Asks before the patient leaves a screen that `hasChanges`. */
export function DiscardChangesSheet({hasChanges}: {hasChanges: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      visible={blockedAction !== undefined}
      title={t('myPage.discard.title')}
      message={t('myPage.discard.message')}
      confirmLabel={t('myPage.discard.confirm')}
      dismissLabel={t('myPage.discard.dismiss')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
