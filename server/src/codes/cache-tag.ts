/**
 * An operation's OpenAPI tags are also the app's cache tags: a GET provides them, and any other
 * method or a `changed` socket event invalidates them.
 */
export type CacheTag =
  | 'Assistant'
  | 'Attention'
  | 'Audit'
  | 'Auth'
  | 'Availability'
  | 'Bookings'
  | 'Carers'
  | 'Doses'
  | 'Elders'
  | 'Files'
  | 'Health'
  | 'Hospitals'
  | 'Links'
  | 'Me'
  | 'Medications'
  | 'MedicationWarnings'
  | 'Notifications'
  | 'Payments'
  | 'Refunds'
  | 'Reports';
