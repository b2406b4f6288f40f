import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MenuRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {OptionSheet} from '../../components/OptionSheet';
import {TextButton} from '../../components/TextButton';
import {formatMenuDetails} from '../../utils/format';

type Props = {
  menus: MenuRead[];
  menu: MenuRead;
  onChange(menuId: string): void;
};

export function MenuSelector({menus, menu, onChange}: Props) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card gap={0}>
      <Row>
        <Column fill>
          <AppText variant="caption" color="textMuted">
            {t('clinic.menu')}
          </AppText>
          <AppText bold>{menu.name}</AppText>
          <AppText variant="secondary" color="textMuted">
            {formatMenuDetails(menu)}
          </AppText>
        </Column>
        {menus.length > 1 && (
          <TextButton
            label={t('common.change')}
            aria-label={t('booking.picker.changeMenu')}
            onPress={() => setIsOpen(true)}
          />
        )}
      </Row>
      <OptionSheet
        visible={isOpen}
        title={t('clinic.menu')}
        options={menus.map(option => ({
          value: option.id,
          label: option.name,
          description: formatMenuDetails(option),
        }))}
        value={menu.id}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Card>
  );
}
