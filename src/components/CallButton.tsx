import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialPhone } from '../hooks/useDialPhone';
import { Button } from './Button';
import { IconButton } from './IconButton';

interface CallButtonProps {
  name: string;
  phone: string;
  /** `labelled` shows the word "Call"; the others are round icon buttons. */
  variant?: 'labelled' | 'tinted' | 'card';
}

export function CallButton({ name, phone, variant = 'tinted' }: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
  const label = t('common.callName', { name });

  return variant === 'labelled' ? (
    <Button
      label={t('common.call')}
      accessibilityLabel={label}
      icon="phone"
      variant="tinted"
      size="compact"
      onPress={() => dialPhone(phone)}
    />
  ) : (
    <IconButton icon="phone" label={label} variant={variant} onPress={() => dialPhone(phone)} />
  );
}
