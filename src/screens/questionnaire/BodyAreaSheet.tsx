import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {BodyArea} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Checkbox} from '../../components/Checkbox';
import {Row} from '../../components/Layout';
import {Sheet, type SheetProps} from '../../components/Sheet';

const AREA_GROUPS = [
  {
    name: 'head',
    areas: ['head', 'head_back', 'neck_front', 'neck_back', 'face'],
  },
  {
    name: 'arms',
    areas: [
      'shoulder_left',
      'shoulder_right',
      'upper_arm_left',
      'upper_arm_right',
      'elbow_left',
      'elbow_right',
      'forearm_left',
      'forearm_right',
      'hand_left',
      'hand_right',
    ],
  },
  {
    name: 'trunk',
    areas: ['chest', 'abdomen', 'upper_back', 'middle_back', 'lower_back'],
  },
  {
    name: 'legs',
    areas: [
      'hip_left',
      'hip_right',
      'buttock_left',
      'buttock_right',
      'thigh_left',
      'thigh_right',
      'hamstring_left',
      'hamstring_right',
      'knee_left',
      'knee_right',
      'shin_left',
      'shin_right',
      'calf_left',
      'calf_right',
      'foot_left',
      'foot_right',
      'heel_left',
      'heel_right',
    ],
  },
] as const;

type Props = Pick<SheetProps, 'visible' | 'onClose'> & {
  selectedAreas: string[];
  onToggle(area: BodyArea): void;
};

export function BodyAreaSheet({selectedAreas, onToggle, ...sheetProps}: Props) {
  const {t} = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      title={t('questionnaire.questions.bodyAreas')}
      footer={
        <Button label={t('questionnaire.done')} onPress={sheetProps.onClose} />
      }>
      {AREA_GROUPS.map(({name, areas}) => (
        <View key={name}>
          <AppText bold role="heading" variant="secondary" color="textMuted">
            {t(`questionnaire.body.groups.${name}`)}
          </AppText>
          <Row wrap gap={0}>
            {areas.map(area => (
              <View key={area} style={styles.cell}>
                <Checkbox
                  label={t(`questionnaire.areas.${area}`)}
                  value={selectedAreas.includes(area)}
                  onChange={() => onToggle(area)}
                />
              </View>
            ))}
          </Row>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({cell: {width: '50%', paddingRight: 4}});
