import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeApi, renderStaffScreen } from '../../../../dev/testing';

it('describes an import from the command line', async () => {
  fakeApi.tables.auditEntries = [
    {
      id: 1,
      at: '2027-01-11T01:00:00.000Z',
      action: 'hospitals_imported',
      actor: null,
      details: { createdCount: 12, updatedCount: 3 },
    },
  ];

  await renderStaffScreen('AuditLog');

  expect(await screen.findByText('12 added, 3 changed')).toBeOnTheScreen();
  expect(screen.getByText('Server operator')).toBeOnTheScreen();
});

it('requests the whole log once the filters are cleared', async () => {
  await renderStaffScreen('AuditLog', { params: { action: 'slip_approved', carerId: 'carer-1' } });
  await screen.findByText('No entries');

  fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

  await waitFor(() =>
    expect(fakeApi.listRequests('GET /staff-api/audit-log').map(({ query }) => query)).toEqual([
      { action: 'slip_approved', carerId: 'carer-1', limit: '50' },
      { limit: '50' },
    ]),
  );
});
