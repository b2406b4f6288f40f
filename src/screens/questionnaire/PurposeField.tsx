import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {VisitPurpose} from '../../api/generated';
import {Card} from '../../components/Card';
import {FieldError} from '../../components/FieldError';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {RadioMark} from '../../components/OptionSheet';
import {CARD_GAP, type Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';
import {formatChoice} from './answerLabels';

const PURPOSES = [
  {purpose: 'illness', icon: HeartPulse},
  {purpose: 'upkeep_beauty', icon: Sparkles},
  {purpose: 'sports', icon: Dumbbell},
] as const;

type Props = {
  label: string;
  value: VisitPurpose | undefined;
  onChange(value: VisitPurpose): void;
  error?: string;
};

export function PurposeField({label, value, onChange, error}: Props) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Column role="radiogroup" aria-label={label} gap={CARD_GAP}>
      {PURPOSES.map(({purpose, icon}) => (
        <Card
          key={purpose}
          role="radio"
          aria-checked={purpose === value}
          onPress={() => onChange(purpose)}
          style={[styles.card, purpose === value && styles.selected]}>
          <ListRow
            icon={icon}
            title={formatChoice(purpose)}
            subtitle={t(`questionnaire.purposes.${purpose}`)}
            trailing={<RadioMark checked={purpose === value} />}
          />
        </Card>
      ))}
      <FieldError message={error} />
    </Column>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    card: {paddingVertical: 8, borderWidth: 2, borderColor: colors.card},
    selected: {borderColor: colors.primary},
  });
