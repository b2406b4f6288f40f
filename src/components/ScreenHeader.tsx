import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Theme} from '../theme/tokens';
import {useStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Layout';

type Props = {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
};

export function ScreenHeader({title, leading, trailing, children}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <Row style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          size={26}
          color="onHeader"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
        {leading}
        <AppText
          role="heading"
          variant="heading"
          color="onHeader"
          numberOfLines={2}
          style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </Row>
      {children}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    header: {backgroundColor: colors.header},
    bar: {paddingVertical: 4, paddingLeft: 4, paddingRight: 8},
    backButton: {marginRight: -6},
    title: {flex: 1},
  });
