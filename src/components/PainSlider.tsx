import Slider from '@react-native-community/slider';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {Column, Row} from './Layout';
import {Touchable} from './Touchable';

export const MAX_PAIN = 10;

const SPOKEN_SCORES = Array.from({length: MAX_PAIN + 1}, (_, score) =>
  String(score),
);
const SCALE_ENDS = [
  {score: 0, name: 'minimum'},
  {score: MAX_PAIN, name: 'maximum'},
] as const;

export function getPainLevel(score: number) {
  if (score === 0) {
    return 'none';
  }
  if (score <= 3) {
    return 'mild';
  }
  return score <= 6 ? 'moderate' : 'severe';
}

type Props = {
  label: string;
  /** Null until the patient chooses a score. */
  value: number | null;
  onChange(value: number): void;
  error?: string;
};

export function PainSlider({label, value, onChange, error}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isActive = value !== null;
  const tintColor = isActive ? colors.primary : colors.inputBorder;

  return (
    <Column>
      <Row wrap justify="space-between">
        <AppText bold>{label}</AppText>
        <Row gap={0} align="baseline">
          <AppText variant="secondary" color="textMuted" style={styles.level}>
            {t(
              `questionnaire.pain.${value === null ? 'unset' : getPainLevel(value)}`,
            )}
          </AppText>
          <AppText variant="title" color={isActive ? 'linkText' : 'textMuted'}>
            {value ?? '–'}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            /{MAX_PAIN}
          </AppText>
        </Row>
      </Row>
      <Slider
        tapToSeek
        // The native slider does not translate `aria-label`.
        accessibilityLabel={label}
        // Without these two, a screen reader gives the score as a percentage.
        accessibilityIncrements={SPOKEN_SCORES}
        accessibilityUnits=" "
        maximumValue={MAX_PAIN}
        step={1}
        value={value ?? 0}
        onValueChange={onChange}
        // Choosing 0 on an unset slider does not move the thumb, so it emits no change.
        onSlidingComplete={onChange}
        minimumTrackTintColor={tintColor}
        maximumTrackTintColor={colors.border}
        thumbTintColor={tintColor}
        style={styles.slider}
      />
      <Row justify="space-between" style={styles.scale}>
        {SCALE_ENDS.map(({score, name}) => (
          <Touchable
            key={name}
            onPress={() => onChange(score)}
            style={styles.scaleEnd}>
            <AppText variant="caption" color="textMuted">
              {t(`questionnaire.pain.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  level: {marginRight: 6},
  slider: {height: MIN_TOUCH_SIZE},
  scale: {marginTop: -8, marginBottom: -10},
  scaleEnd: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
