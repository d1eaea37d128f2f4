import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetBookingOptionsQuery } from '../../../api/generated';
import type { CarerKind } from '../../../api/generated';
import { Button, OptionCard, Screen, Stack, Text } from '../../../components';
import type { IconName } from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';
import { formatBaht } from '../../../utils/text';
import { RequirementFields } from '../RequirementFields';
import { getJob, useWizard } from './draft';
import type { StepProps } from './draft';
import { findLowestPrice } from './prices';
import { useStepHeader } from './useStepHeader';

const KIND_ICONS: Record<CarerKind, IconName> = {
  carer: 'heart',
  nursing_assistant: 'thermometer',
  nurse: 'activity',
};

export function RequirementsStep({ navigation }: StepProps<'Requirements'>): ReactElement {
  const { t } = useTranslation();
  const { elder, draft, updateDraft } = useWizard();
  const { currentData: options } = useGetBookingOptionsQuery({});
  const kindOptions = useCodeOptions('carerKind');
  const stepHeader = useStepHeader('Requirements');
  const job = getJob(elder.id, draft);

  return (
    <Screen
      {...stepHeader}
      title={t('booking.wizard.requirements.title')}
      footer={
        <Button
          label={t('booking.rematch.showCarers')}
          disabledReason={
            draft.languages.length === 0
              ? t('booking.wizard.requirements.languageRequired')
              : undefined
          }
          onPress={() => navigation.navigate('Carers')}
        />
      }
    >
      <Stack gap="sm" role="radiogroup" aria-label={t('booking.wizard.requirements.kind')}>
        {kindOptions.map(({ value: carerKind, label }) => (
          <OptionCard
            key={carerKind}
            icon={KIND_ICONS[carerKind]}
            title={label}
            description={t(`booking.wizard.requirements.kinds.${carerKind}`)}
            isSelected={carerKind === draft.carerKind}
            onPress={() => updateDraft({ carerKind })}
          >
            {options && job && (
              <Text weight="semibold" color="primary">
                {formatBaht(findLowestPrice(options, { ...job, carerKind }))}
              </Text>
            )}
          </OptionCard>
        ))}
      </Stack>
      <RequirementFields value={draft} onChange={updateDraft} />
    </Screen>
  );
}
