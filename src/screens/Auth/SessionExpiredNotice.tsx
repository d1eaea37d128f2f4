import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useAppSelector } from '../../store/hooks';

export function SessionExpiredNotice(): ReactElement | null {
  const { t } = useTranslation();
  const hasExpired = useAppSelector(state => state.session.hasExpired);
  return hasExpired ? <Notice isAlert tone="warning" message={t('auth.sessionExpired')} /> : null;
}
