import {useQuery} from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {transientQueryOptions} from '../../account/queryCache';
import {Icon} from '../../components/Icon';
import {Column} from '../../components/Layout';
import {useDevice} from '../../context/DeviceContext';
import type {DraftPhoto} from '../../realtime/Outbox';
import type {Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';

type Props = {photo: DraftPhoto; style: StyleProp<ViewStyle>};

export function DraftImage({photo: {path}, style}: Props) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {files} = useDevice();
  // The URI is not stored with the draft, because iOS moves the app's directory in an update.
  const {data: uri} = useQuery({
    queryKey: ['draftPhotos', path],
    queryFn: () => files.findFileUri(path),
    ...transientQueryOptions,
    networkMode: 'always',
  });
  // The icon stays visible when the file cannot be decoded.
  return (
    <Column
      accessible
      role="img"
      aria-label={t('chat.unsentPhoto')}
      align="center"
      justify="center"
      style={[styles.frame, style]}>
      <Icon icon={ImageIcon} size={28} color="linkText" />
      {uri && (
        <Image
          source={{uri}}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Column>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    frame: {overflow: 'hidden', backgroundColor: colors.primaryTint},
  });
