import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Symptom} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Checkbox} from '../../components/Checkbox';
import {Row} from '../../components/Layout';

const SYMPTOMS: Symptom[] = [
  'stiffness',
  'headache',
  'numbness',
  'poor_sleep',
  'fatigue',
  'swelling',
];

type Props = {value: Symptom[]; onChange(value: Symptom[]): void};

export function SymptomCheckboxes({value, onChange}: Props) {
  const {t} = useTranslation();

  function setSymptom(symptom: Symptom, isChecked: boolean) {
    onChange(
      isChecked ? [...value, symptom] : value.filter(item => item !== symptom),
    );
  }

  return (
    <Card gap={4} style={styles.card}>
      <AppText bold role="heading">
        {t('progress.symptomsTitle')}
      </AppText>
      <Row wrap gap={0}>
        {SYMPTOMS.map(symptom => (
          <View key={symptom} style={styles.cell}>
            <Checkbox
              label={t(`progress.symptoms.${symptom}`)}
              value={value.includes(symptom)}
              onChange={isChecked => setSymptom(symptom, isChecked)}
            />
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: 8},
  cell: {minWidth: '50%'},
});
