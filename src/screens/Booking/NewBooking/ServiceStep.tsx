import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetBookingOptionsQuery } from '../../../api/generated';
import { Button, ChipGroup, Icon, OptionCard, Row, Screen, Stack, Text } from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';
import { useSelectedElder } from '../../../hooks/useSelectedElder';
import { colors, spacing } from '../../../theme';
import { getShortName } from '../../../utils/shortName';
import { formatBaht } from '../../../utils/text';
import { SERVICE_ICONS } from '../useBookingText';
import { useWizard } from './draft';
import type { StepProps } from './draft';
import { findLowestPrice } from './prices';
import { useStepHeader } from './useStepHeader';

const ASSURANCES = [
  { icon: 'shield', key: 'verified' },
  { icon: 'activity', key: 'live' },
  { icon: 'credit-card', key: 'payLater' },
] as const;

export function ServiceStep({ navigation }: StepProps<'Service'>): ReactElement {
  const { t } = useTranslation();
  const { elder, draft, updateDraft } = useWizard();
  const { elders } = useSelectedElder();
  const { currentData: options } = useGetBookingOptionsQuery({});
  const serviceOptions = useCodeOptions('service');
  const elderNames = elders.map(({ name }) => name);
  const stepHeader = useStepHeader('Service', getShortName(elder.name, elderNames));

  return (
    <Screen
      {...stepHeader}
      title={t('booking.wizard.service.title')}
      footer={
        <Button label={t('common.continue')} onPress={() => navigation.navigate('Schedule')} />
      }
    >
      {elders.length > 1 && (
        <ChipGroup
          label={t('booking.wizard.service.elder')}
          options={elders.map(({ id, name }) => ({
            value: id,
            label: getShortName(name, elderNames),
          }))}
          value={elder.id}
          onChange={elderId => updateDraft({ elderId })}
        />
      )}
      <Stack role="radiogroup" aria-label={t('booking.facts.service')}>
        {serviceOptions.map(({ value: service, label }) => (
          <OptionCard
            key={service}
            icon={SERVICE_ICONS[service]}
            title={label}
            description={t(`booking.wizard.service.${service}`)}
            isSelected={service === draft.service}
            onPress={() => updateDraft({ service })}
          >
            {options && (
              <Text weight="semibold" color="primary">
                {t('booking.price.from', {
                  amount: formatBaht(findLowestPrice(options, { service })),
                })}
              </Text>
            )}
          </OptionCard>
        ))}
      </Stack>
      <Stack gap="sm" style={styles.assurances}>
        {ASSURANCES.map(({ icon, key }) => (
          <Row key={key}>
            <Icon name={icon} size={18} color={colors.success} />
            <Text variant="caption" color="secondary" style={styles.assurance}>
              {t(`booking.wizard.service.${key}`)}
            </Text>
          </Row>
        ))}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  assurances: { padding: spacing.sm },
  assurance: { flex: 1 },
});
