import type { ScreenTarget } from '../api/generated';
import type { TabName } from './tabs';
import type { PhoneRole, StackName, StackParams } from './types';

type Destination = {
  [Name in StackName]: { name: Name; params?: StackParams[Name] };
}[StackName];

const CARER_SCREENS: ScreenTarget['screen'][] = [
  'booking',
  'carerWeek',
  'emergencyCard',
  'job',
  'notifications',
  'privacy',
  'settings',
  'visitReport',
];

function toTab(tab: TabName): Destination {
  return { name: 'Tabs', params: { screen: tab } };
}

/** A target that is unknown, is another role's or lacks a needed ID leads to the first tab. */
export function getDestination(target: ScreenTarget, role: PhoneRole): Destination {
  const { screen, bookingId, elderId } = target;
  const firstTab = toTab(role === 'carer' ? 'Jobs' : 'Home');
  const toBookingScreen = (
    name: 'BookingDetail' | 'Job' | 'Payment' | 'Review' | 'VisitReport',
  ): Destination => (bookingId ? { name, params: { bookingId } } : firstTab);
  const booking = toBookingScreen(role === 'carer' ? 'Job' : 'BookingDetail');

  const destinations: Record<ScreenTarget['screen'], Destination> = {
    home: firstTab,
    bookings: toTab('Bookings'),
    jobs: toTab('Bookings'),
    booking,
    job: booking,
    newBooking: { name: 'NewBooking', params: { elderId } },
    payment: toBookingScreen('Payment'),
    paymentHistory: { name: 'PaymentHistory' },
    review: toBookingScreen('Review'),
    visitReport: toBookingScreen('VisitReport'),
    carerWeek: toTab('Week'),
    medication: toTab('Medicines'),
    doctorSummary: { name: 'DoctorSummary', params: { elderId } },
    addElder: { name: 'AddElder' },
    elderProfile: { name: 'ElderProfile', params: { elderId } },
    family: { name: 'Family', params: { elderId } },
    linkCode: { name: 'LinkCode', params: { elderId } },
    scanLink: { name: 'ScanLink' },
    wellbeing: { name: 'Wellbeing', params: { elderId } },
    emergencyCard: { name: 'EmergencyCard', params: { elderId } },
    notifications: { name: 'Notifications' },
    settings: toTab('Settings'),
    privacy: { name: 'Privacy' },
    assistant: role === 'elder' ? { name: 'ElderAssistant' } : toTab('Assistant'),
    attention: firstTab,
  };
  const isAvailable = role === 'carer' ? CARER_SCREENS.includes(screen) : screen !== 'carerWeek';
  return isAvailable && Object.hasOwn(destinations, screen) ? destinations[screen] : firstTab;
}
