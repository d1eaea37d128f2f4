import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useOpenTarget } from '../../../navigation/useOpenTarget';

/** An elder account without a profile creates or claims one from its home. */
export function NoElderState(): ReactElement {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const isElder = useCurrentUser().role === 'elder';
  const textKey = isElder ? 'medication.noProfile' : 'medication.noElder';

  return (
    <EmptyState
      illustration="medicine"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    >
      <Button
        label={t(`${textKey}.action`)}
        icon="user-plus"
        onPress={() => openTarget({ screen: isElder ? 'home' : 'addElder' })}
      />
    </EmptyState>
  );
}
