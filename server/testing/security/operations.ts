import { randomUUID } from 'node:crypto';
import { createJpeg, SILOM } from '../factories.js';
import { ELDER_FIELDS } from '../family-factories.js';
import { MEDICATION_INPUT } from '../medication-factories.js';

const OWNER = ['owner'];
const STAFF = ['staff'];
const ASSIGNED_CARER = ['assignedCarer'];
const OWNER_OR_CARER = ['assignedCarer', 'owner'];
// The operations below act only on the caller's own data, so they admit a whole role.
const RELATIVES = ['unrelatedRelative', 'formerRelative', 'owner'];
const FAMILIES = [...RELATIVES, 'otherElder'];
const CARERS = ['unassignedCarer', 'carerAfterJob', 'assignedCarer'];
const ACCOUNTS = [...FAMILIES, ...CARERS, 'staff'];
const EVERYONE = [...ACCOUNTS, 'anonymous'];

const image = await createJpeg();
const csv = Buffer.from('name_th,province\nโรงพยาบาลตากสิน,TH-10\n');
const pin = { lat: SILOM.lat, lng: SILOM.lng };
const reason = { reason: 'A reason' };
const carerFields = {
  displayName: 'Suda',
  phone: '0861234567',
  kind: 'carer',
  yearsExperience: 3,
  specialties: [],
  traits: [],
  languages: ['thai'],
  province: 'TH-10',
  pin,
};

const withBody = body => () => ({ body });
const withQuery = query => () => ({ query });
const withNewId = body => () => ({ body: { id: randomUUID(), ...body } });
const withImage = () => ({ file: image });
const withMovedBooking = ids => ({ params: { bookingId: ids.movedBookingId } });
const buildJob = ({ elderId }) => ({
  elderId,
  service: 'home_care',
  date: '2027-12-01',
  slot: 'morning',
  carerKind: 'carer',
});
const buildDoses = ({ medicationId }) => [
  { medicationId, scheduledAt: '2027-11-15T08:00:00+07:00' },
];

/**
 * For each operation: the callers that it admits, and a function from the scenario's IDs to a
 * well-formed request. Every other caller must be refused.
 */
export const OPERATIONS = {
  getHealth: [EVERYONE],
  requestSignInCode: [EVERYONE, withBody({ phone: '0812345678' })],
  verifySignInCode: [EVERYONE, withBody({ phone: '0812345678', code: '123456' })],
  signOut: [ACCOUNTS],
  createUser: [ACCOUNTS, withBody({ role: 'relative', displayName: 'Ploy', language: 'th' })],
  getCurrentUser: [ACCOUNTS],
  updateCurrentUser: [ACCOUNTS, withBody({ language: 'th' })],
  deleteAccount: [[...FAMILIES, ...CARERS]],
  exportAccount: [[...FAMILIES, ...CARERS]],
  getFile: [['staff', 'owner']],

  listNotifications: [ACCOUNTS],
  getUnreadCount: [ACCOUNTS],
  markAllNotificationsRead: [ACCOUNTS],
  markNotificationRead: [OWNER],
  getNotificationSettings: [ACCOUNTS],
  setCategoryMuted: [ACCOUNTS, withBody({ isMuted: true })],
  registerPushToken: [ACCOUNTS, withBody({ token: 'device-token' })],

  getHome: [FAMILIES, ({ elderId }) => ({ query: { elderId } })],
  listElders: [FAMILIES],
  createElder: [
    FAMILIES,
    () => ({
      body: { ...ELDER_FIELDS, name: 'Boonmee', address: '9 Rama IV Road', id: randomUUID() },
    }),
  ],
  getElder: [OWNER_OR_CARER],
  updateElder: [OWNER, withBody({ ...ELDER_FIELDS, version: 1 })],
  deleteElder: [OWNER],
  withdrawConsent: [OWNER],
  listProfileViews: [OWNER],
  getFamily: [OWNER],
  unlinkRelative: [OWNER],
  issueLinkCode: [OWNER, withBody({ kind: 'link' })],
  previewLinkCode: [FAMILIES, withBody({ code: 'ABCDEFGH' })],
  redeemLinkCode: [FAMILIES, withBody({ code: 'ABCDEFGH' })],

  sendAssistantMessage: [FAMILIES, withNewId({ text: 'When is the next visit?' })],
  listAssistantMessages: [FAMILIES],
  clearAssistantMessages: [FAMILIES],

  listHospitals: [ACCOUNTS],
  getBookingOptions: [OWNER, ({ elderId }) => ({ query: { elderId, date: '2027-12-01' } })],
  getBookingQuote: [OWNER, ids => ({ query: buildJob(ids) })],
  searchCarers: [OWNER, ids => ({ query: buildJob(ids) })],
  getCarerProfile: [ACCOUNTS],
  listCarerReviews: [ACCOUNTS],
  createBooking: [
    OWNER,
    ids => ({ body: { id: randomUUID(), ...buildJob(ids), expectedPrice: 600 } }),
  ],
  getBooking: [OWNER],
  listBookings: [OWNER, ({ elderId }) => ({ query: { elderId, scope: 'upcoming' } })],
  changeBookingMatching: [OWNER, withBody({ traits: [] })],
  cancelBooking: [OWNER, withMovedBooking],
  createReview: [OWNER, withNewId({ stars: 5 })],
  requestReschedule: [
    OWNER,
    ids => ({
      ...withMovedBooking(ids),
      body: { id: randomUUID(), date: '2027-12-02', slot: 'full_day' },
    }),
  ],
  dismissReschedule: [OWNER, withMovedBooking],
  rematchReschedule: [OWNER, withMovedBooking],

  listOffers: [CARERS],
  acceptOffer: [ASSIGNED_CARER],
  declineOffer: [ASSIGNED_CARER],
  listJobs: [CARERS, withQuery({ scope: 'past' })],
  // A carer keeps their own record of a finished job, without the elder's details.
  getJob: [['carerAfterJob', 'assignedCarer']],
  recordStep: [['carerAfterJob', 'assignedCarer'], withBody({ step: 'registered' })],
  withdrawFromJob: [ASSIGNED_CARER, ids => ({ ...withMovedBooking(ids), body: reason })],
  acceptReschedule: [ASSIGNED_CARER, withMovedBooking],
  declineReschedule: [ASSIGNED_CARER, withMovedBooking],
  getCarerAccount: [CARERS],
  listAgendaDays: [CARERS, withQuery({ startDate: '2027-11-08', dayCount: 7 })],
  listWorkMonths: [CARERS],
  getAvailability: [CARERS],
  setWorkingWeekdays: [CARERS, withBody({ weekdays: [1, 2] })],
  addTimeOff: [CARERS, withNewId({ startDate: '2027-12-10', endDate: '2027-12-11' })],
  deleteTimeOff: [CARERS],

  getBookingPayments: [OWNER],
  listPayments: [FAMILIES],
  uploadSlip: [OWNER, () => ({ body: { id: randomUUID() }, file: image })],
  cancelPayment: [OWNER],

  listMedications: [OWNER],
  createMedication: [OWNER, withNewId(MEDICATION_INPUT)],
  checkMedication: [OWNER, withBody({ name: 'Penicillin' })],
  updateMedication: [OWNER, withBody({ ...MEDICATION_INPUT, version: 1 })],
  deleteMedication: [OWNER],
  uploadMedicationPhoto: [OWNER, withImage],
  deleteMedicationPhoto: [OWNER],
  getDoseCalendar: [OWNER, withQuery({ month: '2027-11' })],
  listDayDoses: [OWNER, withQuery({ date: '2027-11-15' })],
  confirmDoses: [OWNER_OR_CARER, ids => ({ body: { doses: buildDoses(ids), outcome: 'taken' } })],
  undoDoses: [OWNER_OR_CARER, ids => ({ body: { doses: buildDoses(ids) } })],
  listVisitDoses: [ASSIGNED_CARER],
  getDoctorSummary: [OWNER_OR_CARER],
  listDoseReminders: [FAMILIES],
  setDoseReminders: [OWNER, withBody({ isEnabled: true })],

  getJobReports: [ASSIGNED_CARER],
  submitReport: [ASSIGNED_CARER, withBody({ mood: 'calm' })],
  uploadAppointmentCard: [ASSIGNED_CARER, withImage],
  deleteAppointmentCard: [ASSIGNED_CARER],
  getVisitReport: [OWNER],
  setBookingReminder: [OWNER],
  cancelBookingReminder: [OWNER],
  listReports: [OWNER],
  getWellbeing: [OWNER],
  getEmergencyCard: [OWNER_OR_CARER],
  listEmergencyCards: [FAMILIES],
  reportIncident: [ASSIGNED_CARER, withNewId({ kind: 'fall' })],
  listIncidents: [['staff', ...OWNER_OR_CARER]],

  listAttentionItems: [STAFF],
  getQueueCounts: [STAFF],
  listAuditEntries: [STAFF],
  resolveIncident: [STAFF, withBody({ note: 'Called the family' })],
  listStaffHospitals: [STAFF],
  getStaffHospital: [STAFF],
  saveHospital: [
    STAFF,
    withBody({ code: null, nameTh: 'โรงพยาบาลกลาง', nameEn: null, province: 'TH-10', pin }),
  ],
  setHospitalActive: [STAFF, withBody({ active: false })],
  previewHospitalImport: [STAFF, () => ({ file: csv })],
  importHospitals: [STAFF, () => ({ file: csv })],
  listStaffCarers: [STAFF],
  createCarer: [STAFF, withNewId(carerFields)],
  getStaffCarer: [STAFF],
  updateCarer: [STAFF, withBody(carerFields)],
  replaceCarerPhoto: [STAFF, withImage],
  recordCarerChecks: [
    STAFF,
    withBody({
      isIdentityChecked: true,
      isBackgroundChecked: true,
      licenseNumber: null,
      licenseExpiresOn: null,
    }),
  ],
  verifyCarer: [STAFF],
  rejectCarer: [STAFF, withBody(reason)],
  suspendCarer: [STAFF, withBody(reason)],
  listStaffBookings: [STAFF],
  getStaffBooking: [STAFF],
  listEligibleCarers: [STAFF],
  directBooking: [STAFF, ({ carerId }) => ({ body: { carerId } })],
  cancelStaffBooking: [STAFF, withBody(reason)],
  endJob: [STAFF, withBody({ ...reason, adjustment: 0 })],
  writeOffBalance: [STAFF, withBody(reason)],
  listSlipQueue: [STAFF],
  getSlipReview: [STAFF],
  approveSlip: [STAFF],
  rejectSlip: [STAFF, withBody({ reason: 'unreadable' })],
  listRefundCases: [STAFF],
  getRefundCase: [STAFF],
  settleRefund: [STAFF, withBody({ status: 'refunded', amount: 450, transferReference: 'REF1' })],
  exportPayments: [STAFF, withQuery({ from: '2027-11-01', to: '2027-11-30' })],
};

export function getOperation(route, ids) {
  const [allowedCallers, buildRequest] = OPERATIONS[route.operationId];
  return { allowedCallers, request: buildRequest?.(ids) ?? {} };
}
