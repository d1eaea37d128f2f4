import { useTranslation } from 'react-i18next';

import { useToast } from '../components/Toast';
import { useServices } from '../services';
import { formatPhone } from '../utils/text';

/** Returns a function that opens the dialler, or shows the number on a device without one. */
export function useDialPhone(): (phone: string) => void {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { showError } = useToast();

  return phone => {
    linking
      .dialPhone(phone)
      .catch(() => showError(t('common.callFailed', { phone: formatPhone(phone) })));
  };
}
