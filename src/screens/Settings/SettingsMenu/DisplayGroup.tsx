import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ChipGroup, ListGroup, ListRow, Notice } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { TEXT_SCALES, textSizeSelected, type TextSize } from '../../../store/preferencesSlice';
import { LanguageToggle } from '../../Auth/LanguageToggle';

const TEXT_SIZES = Object.keys(TEXT_SCALES) as TextSize[];

export function DisplayGroup(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language, textSize } = useAppSelector(state => state.preferences);
  const [openSheet, setOpenSheet] = useState<'language' | 'textSize'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const doneButton = <Button label={t('common.done')} onPress={closeSheet} />;

  return (
    <>
      <ListGroup title={t('settings.display')}>
        <ListRow
          icon="globe"
          title={t('auth.language.label')}
          value={t(`auth.language.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="type"
          tone="violet"
          title={t('settings.textSize.label')}
          value={t(`settings.textSize.${textSize}`)}
          onPress={() => setOpenSheet('textSize')}
        />
      </ListGroup>
      <BottomSheet
        isVisible={openSheet === 'language'}
        title={t('auth.language.label')}
        onClose={closeSheet}
        footer={doneButton}
      >
        <LanguageToggle />
      </BottomSheet>
      <BottomSheet
        isVisible={openSheet === 'textSize'}
        title={t('settings.textSize.label')}
        onClose={closeSheet}
        footer={doneButton}
      >
        <ChipGroup
          label={t('settings.textSize.label')}
          isLabelHidden
          options={TEXT_SIZES.map(value => ({ value, label: t(`settings.textSize.${value}`) }))}
          value={textSize}
          onChange={value => dispatch(textSizeSelected(value))}
        />
        <Notice icon="calendar" message={t('settings.textSize.sample')} />
      </BottomSheet>
    </>
  );
}
