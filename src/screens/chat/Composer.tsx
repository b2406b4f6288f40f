import ImageIcon from 'lucide-react-native/icons/image';
import Send from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, TextInput} from 'react-native';
import {AppText} from '../../components/AppText';
import {FieldError} from '../../components/FieldError';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Layout';
import {useDraft} from '../../hooks/useDraft';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ChatClinic} from '../../realtime/Outbox';
import {useChatServices} from '../../realtime/useChatServices';
import {
  MIN_TOUCH_SIZE,
  radius,
  typography,
  type Theme,
} from '../../theme/tokens';
import {useStyles, useTheme} from '../../theme/useTheme';
import {countCharacters, validateLength} from '../../utils/validation';
import {DraftImage} from './DraftImage';
import {usePhotoDraft} from './usePhotoDraft';

const MAX_MESSAGE_LENGTH = 2000;
const COUNTER_THRESHOLD = 1800;

export const Composer = memo(function ComposerView({
  clinic,
}: {
  clinic: ChatClinic;
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {outbox} = useChatServices();
  const isOnline = useIsOnline();
  const textDraft = useDraft<string>(`chat/text/${clinic.id}`);
  const {photo, isPicking, pickPhoto, deletePhoto, releasePhoto} =
    usePhotoDraft(clinic.id);
  const text = textDraft.draft ?? '';
  const characterCount = countCharacters(text);
  const lengthError = validateLength(text, MAX_MESSAGE_LENGTH);
  const hasContent = characterCount > 0 || photo !== undefined;
  const canSend = isOnline && hasContent && !lengthError;

  function sendMessage() {
    outbox.addMessage(clinic, {text: text.trim(), photo});
    textDraft.deleteDraft();
    releasePhoto();
  }

  return (
    <>
      {photo && (
        <Row gap={12}>
          <DraftImage photo={photo} style={styles.preview} />
          <Column fill>
            <AppText variant="secondary" color="textMuted">
              {t('chat.composer.photoHint')}
            </AppText>
          </Column>
          <IconButton
            icon={X}
            color="textMuted"
            label={t('chat.composer.removePhoto')}
            onPress={deletePhoto}
          />
        </Row>
      )}
      <Row align="flex-end">
        {isPicking ? (
          <ActivityIndicator
            color={colors.primary}
            aria-label={t('common.loading')}
            style={styles.attachButton}
          />
        ) : (
          <IconButton
            icon={ImageIcon}
            size={26}
            color={isOnline ? 'primary' : 'textMuted'}
            label={t('chat.composer.attachPhoto')}
            disabled={!isOnline}
            onPress={pickPhoto}
            style={styles.attachButton}
          />
        )}
        <TextInput
          multiline
          aria-label={t('chat.composer.message')}
          placeholder={t('chat.composer.message')}
          placeholderTextColor={colors.textMuted}
          value={text}
          onChangeText={textDraft.saveDraft}
          style={styles.input}
        />
        <IconButton
          icon={Send}
          size={20}
          color={canSend ? 'onPrimary' : 'textMuted'}
          background={canSend ? 'primary' : 'fillBackground'}
          label={t('chat.composer.send')}
          disabled={!canSend}
          onPress={sendMessage}
        />
      </Row>
      {characterCount > COUNTER_THRESHOLD && (
        <Row>
          <Column fill>
            <FieldError message={lengthError} />
          </Column>
          <AppText
            variant="secondary"
            color={lengthError ? 'error' : 'textMuted'}>
            {characterCount}/{MAX_MESSAGE_LENGTH}
          </AppText>
        </Row>
      )}
    </>
  );
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    preview: {width: 88, height: 88, borderRadius: radius.control},
    attachButton: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      marginLeft: -8,
      marginRight: -4,
    },
    input: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      maxHeight: 140,
      paddingHorizontal: 16,
      paddingTop: 11,
      paddingBottom: 11,
      borderRadius: MIN_TOUCH_SIZE / 2,
      fontSize: typography.body.fontSize,
      color: colors.text,
      backgroundColor: colors.fillBackground,
    },
  });
