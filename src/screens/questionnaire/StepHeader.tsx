import {StackActions, useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Layout';
import {ScreenHeader} from '../../components/ScreenHeader';
import {radius, SCREEN_MARGIN, type Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';
import {STEPS} from './questions';

type Props = {stepIndex: number; hasDraft: boolean};

export function StepHeader({stepIndex, hasDraft}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  return (
    <ScreenHeader
      title={t('questionnaire.title')}
      trailing={
        <Row gap={0}>
          <Column align="flex-end">
            <AppText
              variant="secondary"
              color="onHeader"
              maxFontSizeMultiplier={1.3}>
              {t('questionnaire.stepPosition', {
                number: stepIndex + 1,
                total: STEPS.length,
              })}
            </AppText>
            {hasDraft && (
              <AppText
                variant="caption"
                color="onHeader"
                maxFontSizeMultiplier={1.3}>
                {t('questionnaire.draftSaved')}
              </AppText>
            )}
          </Column>
          <IconButton
            icon={X}
            color="onHeader"
            label={t('questionnaire.saveAndClose')}
            onPress={() => navigation.dispatch(StackActions.pop())}
          />
        </Row>
      }>
      <Row gap={6} style={styles.progress}>
        {STEPS.map((step, index) => (
          <View
            key={step}
            style={[styles.segment, index > stepIndex && styles.remaining]}
          />
        ))}
      </Row>
    </ScreenHeader>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    progress: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 14},
    segment: {
      flex: 1,
      height: 4,
      borderRadius: radius.pill,
      backgroundColor: colors.onHeader,
    },
    remaining: {opacity: 0.3},
  });
