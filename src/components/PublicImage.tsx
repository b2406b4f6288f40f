import {useState, type ReactNode} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {resolveMediaUrl} from '../api/mediaUrl';
import Logo from '../assets/logo.svg';
import {useAccount} from '../context/AccountContext';
import {useIsOnline} from '../hooks/useIsOnline';
import type {Theme} from '../theme/tokens';
import {useStyles, useTheme} from '../theme/useTheme';

type Props = {
  url: string | null | undefined;
  style: StyleProp<ViewStyle>;
  /** Omit it when the text beside the image says the same. */
  label?: string;
  /** Shown until the image loads, and when there is none. The default is the logo. */
  placeholder?: ReactNode;
};

/** A clinic, staff or article image, which needs no token. */
export function PublicImage({url, style, label, placeholder}: Props) {
  const {apiUrl} = useAccount();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const isLoaded = Boolean(url) && url === loadedUrl;

  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.frame, style]}>
      {!isLoaded &&
        (placeholder ?? (
          <Logo width="50%" height="50%" color={colors.primary} />
        ))}
      {url ? (
        <Image
          // A new key repeats a request that failed while the app was offline.
          key={String(isOnline)}
          source={{uri: resolveMediaUrl(apiUrl, url)}}
          onLoad={() => setLoadedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.primaryTint,
    },
  });
