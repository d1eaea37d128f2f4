export const navigation = {
  consoleTitle: 'Klaijai staff console',
  tabs: {
    Home: 'Home',
    Bookings: 'Bookings',
    Medicines: 'Medicines',
    Assistant: 'Assistant',
    Jobs: 'Jobs',
    Week: 'Week',
    Profile: 'Profile',
    Settings: 'Settings',
  },
  recovery: {
    title: 'Something went wrong',
    message: 'Everything you saved is safe. Open the app again to carry on.',
    restart: 'Open again',
  },
  errors: {},
};
