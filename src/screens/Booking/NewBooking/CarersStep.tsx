import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/useFormat';
import { CarerSearch } from '../CarerSearch';
import { getChangedFields } from '../CarerSearch/searchChange';
import { getJob, useWizard } from './draft';
import type { StepProps } from './draft';
import { useStepHeader } from './useStepHeader';

export function CarersStep({ navigation }: StepProps<'Carers'>): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const { elder, draft, updateDraft } = useWizard();
  const job = getJob(elder.id, draft);
  const stepHeader = useStepHeader('Carers', job && formatRelativeDay(job.date));
  if (!job) {
    return null;
  }

  const { traits, languages, preferredCarerId } = draft;
  return (
    <CarerSearch
      {...stepHeader}
      search={{ ...job, traits, languages, preferredCarerId }}
      keepLookingLabel={t('booking.wizard.carers.continueAnyway')}
      onEditRequirements={navigation.goBack}
      onApplyChange={change => updateDraft(getChangedFields(draft, change))}
      onChoose={carer => navigation.navigate('Summary', { carer })}
    />
  );
}
