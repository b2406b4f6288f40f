import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, TextInput} from 'react-native';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Layout';
import {radius, typography, type Theme} from '../../theme/tokens';
import {useStyles, useTheme} from '../../theme/useTheme';

const MAX_QUERY_LENGTH = 100;

type Props = {
  value: string;
  isSearching: boolean;
  onChange(value: string): void;
};

export function SearchField({value, isSearching, onChange}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Row gap={12} style={styles.field}>
      {isSearching ? (
        <ActivityIndicator
          aria-label={t('search.searching')}
          color={colors.textMuted}
        />
      ) : (
        <Icon icon={Search} color="textMuted" />
      )}
      <TextInput
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        autoCapitalize="none"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size={18}
          color="textMuted"
          label={t('search.clearText')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    field: {
      paddingLeft: 16,
      borderRadius: radius.control,
      backgroundColor: colors.card,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      padding: 0,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
  });
