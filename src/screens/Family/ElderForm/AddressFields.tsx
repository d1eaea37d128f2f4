import { useState, type ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, FormTextField, Notice, Pill, SelectField, Text } from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';
import { usePhoneServices, type LocationResult } from '../../../services';
import { formatCoordinates, parseCoordinates } from '../../../utils/coordinates';
import type { ElderFieldsProps } from './useElderForm';

function PinCard({ control }: ElderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { location } = usePhoneServices();
  const { field, fieldState } = useController({ control, name: 'pin' });
  const [status, setStatus] = useState<LocationResult['status'] | 'locating'>();
  const pin = fieldState.error ? null : parseCoordinates(field.value);

  async function readPosition(): Promise<void> {
    setStatus('locating');
    const result = await location.getCurrentPosition();
    setStatus(result.status);
    if (result.status === 'located') {
      field.onChange(formatCoordinates(result));
    }
  }

  return (
    <Card title={t('family.fields.pin')}>
      <Text variant="caption" color="secondary">
        {t('family.form.pinIntro')}
      </Text>
      <Button
        label={t('family.form.useLocation')}
        icon="crosshair"
        variant="tinted"
        size="compact"
        isLoading={status === 'locating'}
        onPress={readPosition}
      />
      {(status === 'denied' || status === 'imprecise' || status === 'unavailable') && (
        <Notice tone="warning" isAlert message={t(`family.form.location.${status}`)} />
      )}
      <FormTextField
        control={control}
        name="pin"
        label={t('family.form.pinLabel')}
        isOptional
        icon="map-pin"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={2000}
      />
      {pin && (
        <Pill
          tone="success"
          icon="check"
          label={t('family.form.pinSet', { coordinates: formatCoordinates(pin) })}
        />
      )}
    </Card>
  );
}

export function AddressFields({ control }: ElderFieldsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const collator = new Intl.Collator(i18n.language);
  const provinceOptions = [...useCodeOptions('province')].sort((left, right) =>
    collator.compare(left.label, right.label),
  );

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="address"
          label={t('family.fields.address')}
          placeholder={t('family.form.addressPlaceholder')}
          hint={t('family.form.addressHint')}
          autoComplete="street-address"
          multiline
        />
        <Controller
          control={control}
          name="province"
          render={({ field, fieldState }) => (
            <SelectField
              label={t('family.fields.province')}
              options={provinceOptions}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <PinCard control={control} />
    </>
  );
}
