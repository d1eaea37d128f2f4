export const home = {
  greeting: {
    welcome: 'Welcome',
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  chooseElder: 'Choose an elder',
  addElder: 'Add an elder',
  scanQr: 'Scan elder’s QR',
  bookFor: 'Book care for {{name}}',
  empty: {
    title: 'Who are you caring for?',
    message:
      'Add them once. Then book a carer, follow each visit and keep track of their medicines.',
  },
  noBooking: {
    title: 'No visits booked',
    message: 'Book a verified carer for care at home or a trip to the hospital.',
  },
  shortcuts: {
    profile: 'Profile',
    wellbeing: 'Wellbeing',
    emergency: 'Emergency',
  },
  onboarding: {
    title: 'Let’s get you set up',
    message: 'Your profile tells carers where to come and how to help.',
    create: 'Create my profile',
    claim: 'My family already added me',
    ask: 'Ask the assistant',
  },
  elder: {
    greeting: 'Hello, {{name}}',
    titledGreeting: 'Hello, {{name}}',
    book: 'Book',
    myQr: 'My QR',
    assistant: 'Assistant',
    emergency: 'Emergency',
    profile: 'My profile',
    family: 'My family',
  },
  errors: {},
};
