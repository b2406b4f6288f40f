import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PublicImage} from '../../components/PublicImage';
import {radius, SCREEN_MARGIN, type Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';

const PHOTO_HEIGHT = 250;

export function PhotoPager({photos}: {photos: string[]}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {width} = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const photoSize = {width, height: PHOTO_HEIGHT};

  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        data={photos}
        renderItem={({item, index}) => (
          <PublicImage
            url={item}
            label={t('clinic.photo', {number: index + 1, total: photos.length})}
            style={photoSize}
          />
        )}
        ListEmptyComponent={<PublicImage url={null} style={photoSize} />}
        onScroll={event =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
      />
      {photos.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <AppText bold variant="caption" color="onToast">
            {pageIndex + 1} / {photos.length}
          </AppText>
        </View>
      )}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    counter: {
      position: 'absolute',
      right: SCREEN_MARGIN,
      bottom: radius.sheet + 10,
      paddingHorizontal: 10,
      paddingVertical: 4,
      borderRadius: radius.pill,
      backgroundColor: colors.toast,
    },
  });
