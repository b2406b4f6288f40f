import {StyleSheet} from 'react-native';
import type {MediaRead} from '../../api/generated';
import {PrivateImage} from '../../components/PrivateImage';
import {radius} from '../../theme/tokens';

type Props = {media: MediaRead; label: string};

/** Stored as a file, because the system's image cache may be empty when the phone is offline. */
export function ArticleImage({media, label}: Props) {
  return (
    <PrivateImage
      photo={{url: media.url, directory: 'articles'}}
      label={label}
      style={[styles.image, {aspectRatio: media.width / media.height}]}
    />
  );
}

const styles = StyleSheet.create({
  image: {width: '100%', borderRadius: radius.card},
});
