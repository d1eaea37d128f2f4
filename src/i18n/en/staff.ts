export const staff = {
  sidebar: {
    staff: 'Staff',
    signOut: 'Sign out',
    countLabel: '{{label}}, {{total}} waiting',
    pages: {
      Attention: 'Needs attention',
      Slips: 'Slips',
      Bookings: 'Bookings',
      Carers: 'Carers',
      Refunds: 'Refunds',
      Hospitals: 'Hospitals',
      PaymentExport: 'Export payments',
      AuditLog: 'Audit log',
    },
  },
  errors: {},
};
