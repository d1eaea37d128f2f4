import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../../api/generated';
import { ListGroup, ListRow } from '../../../components';
import { IncidentSheet } from './IncidentSheet';
import { WithdrawDialog } from './WithdrawDialog';

interface HelpActionsProps {
  job: Job;
  elderId: string;
}

export function HelpActions({ job, elderId }: HelpActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openForm, setOpenForm] = useState<'incident' | 'withdrawal' | null>(null);
  const closeForm = (): void => setOpenForm(null);

  return (
    <>
      <ListGroup title={t('carer.job.help')}>
        <ListRow
          icon="alert-octagon"
          tone="danger"
          title={t('emergency.title')}
          subtitle={t('emergency.description')}
          onPress={() => navigation.navigate('EmergencyCard', { elderId })}
        />
        {job.status !== 'awaiting_deposit' && (
          <ListRow
            icon="alert-triangle"
            tone="warning"
            title={t('emergency.incident.action')}
            subtitle={t('emergency.incident.description')}
            onPress={() => setOpenForm('incident')}
          />
        )}
        {job.canWithdraw && (
          <ListRow
            icon="log-out"
            tone="neutral"
            title={t('carer.withdraw.action')}
            onPress={() => setOpenForm('withdrawal')}
          />
        )}
      </ListGroup>
      {openForm === 'incident' && <IncidentSheet bookingId={job.id} onClose={closeForm} />}
      <WithdrawDialog
        bookingId={job.id}
        isVisible={openForm === 'withdrawal'}
        onClose={closeForm}
      />
    </>
  );
}
