import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedProgress } from '../../../components';
import { useTheme } from '../../../theme';
import { getShortName } from '../../../utils/shortName';
import { joinDetails } from '../../../utils/text';
import { WIZARD_STEPS, useWizard } from './draft';
import type { WizardStep } from './draft';

interface StepHeader {
  subtitle: string;
  header: ReactElement;
}

/** Returns the `Screen` props that show a step's position. `detail` defaults to the service and the elder. */
export function useStepHeader(step: WizardStep, detail?: string): StepHeader {
  const { t } = useTranslation();
  const { isElder, isNarrow } = useTheme();
  const { elder, draft } = useWizard();
  const position = { current: WIZARD_STEPS.indexOf(step) + 1, total: WIZARD_STEPS.length };
  const service = t(`codes.service.${draft.service}`);
  const name = getShortName(elder.name, []);
  const fullDetail = detail ?? t('booking.wizard.serviceFor', { service, name });

  return {
    subtitle: joinDetails(
      t('common.progress', position),
      !isElder && (isNarrow ? name : fullDetail),
    ),
    header: <SegmentedProgress {...position} />,
  };
}
