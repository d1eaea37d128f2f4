import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type AttentionItem, type AttentionKind } from '../../../api/generated';
import { EmptyState, IconTile, Pill, Text, type IconName } from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { StaffScreenProps } from '../../../navigation/staffRoutes/types';
import type { Tone } from '../../../theme';
import { ConsolePage, Table, TableCell, type TableColumn } from '../components';
import { useAttentionText } from './useAttentionText';

const KIND_ICONS: Record<AttentionKind, IconName> = {
  incident: 'alert-triangle',
  late_arrival: 'clock',
  overrun: 'watch',
  carer_unverified: 'user-x',
  unmatched: 'search',
  returned: 'corner-up-left',
  slip: 'file-text',
  inactive_hospital: 'map-pin',
  overdue_balance: 'credit-card',
  license: 'award',
};

const URGENCY_TONES: Record<AttentionItem['urgency'], Tone> = {
  now: 'danger',
  today: 'warning',
  later: 'primary',
};

export function AttentionPage({ navigation }: StaffScreenProps<'Attention'>): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(api.endpoints.listAttentionItems, { limit: 50 });
  const { describeProblem, describeSubject, describeTime } = useAttentionText();

  function openItem({ kind, id, booking }: AttentionItem): void {
    if (kind === 'slip') {
      navigation.push('Slips', { slipId: id });
    } else if (booking) {
      navigation.push('Bookings', { bookingId: booking.id });
    } else {
      navigation.push('Carers', { carerId: id });
    }
  }

  const columns: TableColumn<AttentionItem>[] = [
    {
      title: t('staff.attention.problem'),
      flex: 5,
      renderCell: item => (
        <>
          <IconTile icon={KIND_ICONS[item.kind]} tone={URGENCY_TONES[item.urgency]} size={40} />
          <TableCell {...describeProblem(item)} />
        </>
      ),
    },
    {
      title: t('staff.attention.subject'),
      flex: 4,
      renderCell: item => <TableCell {...describeSubject(item)} />,
    },
    {
      title: t('staff.attention.time'),
      flex: 4,
      renderCell: item => (
        <Pill
          label={describeTime(item)}
          tone={item.urgency === 'later' ? 'neutral' : URGENCY_TONES[item.urgency]}
        />
      ),
    },
    {
      title: t('staff.attention.nextStep'),
      flex: 3,
      renderCell: ({ kind }) => (
        <Text weight="semibold" color="primary" numberOfLines={1}>
          {t(`staff.attention.actions.${kind}`)}
        </Text>
      ),
    },
  ];

  return (
    <ConsolePage
      title={t('staff.sidebar.pages.Attention')}
      subtitle={t('staff.attention.subtitle')}
    >
      <Table
        query={query}
        columns={columns}
        getKey={({ kind, id }) => `${kind}:${id}`}
        getAction={item => () => openItem(item)}
        empty={
          <EmptyState
            illustration="done"
            title={t('staff.attention.emptyTitle')}
            message={t('staff.attention.emptyMessage')}
          />
        }
      />
    </ConsolePage>
  );
}
