export const privacy = {
  title: 'Privacy',
  promise: {
    title: 'Your data is for care only',
    body: 'Health data is encrypted, never sold and never used for advertising.',
  },
  export: {
    label: 'Export my data',
    hint: 'One file to save or share',
    message:
      'The file holds your account and, for each linked elder, the health profile, medicines and bookings. It isn’t encrypted, so keep it somewhere safe.',
    carerMessage:
      'The file holds your account, carer profile, jobs and reviews. It isn’t encrypted, so keep it somewhere safe.',
    confirm: 'Create the file',
  },
  views: {
    title: 'Who viewed this health profile',
    shortTitle: 'Who viewed',
    intro:
      'Each time a carer or our staff opens the health profile, it’s recorded here. Family isn’t listed.',
    forVisit: 'For the visit on {{date}}',
    lastViewed: 'Last viewed: {{time}}',
    emptyTitle: 'Only family so far',
  },
  withdraw: {
    label: 'Withdraw consent',
    title: 'Erase {{name}}’s health profile?',
    message:
      'Conditions, drug allergies, blood group, self-care and devices are erased for everyone, and carers won’t see them. Medicines and visit reports stay until you delete the whole profile.',
    confirm: 'Withdraw and erase',
    done: 'Health profile erased',
  },
  notice: {
    title: 'Privacy notice',
    hint: 'What we keep, why, and your rights',
    version: 'January 2027 version',
    sections: {
      collected: {
        title: 'What we keep',
        body: 'Your mobile number and name. For each elder: name, date of birth, sex, address and an optional location pin. Bookings, payment slips, reviews and your messages to the assistant. For carers: the professional profile and the result of our checks.',
      },
      health: {
        title: 'Health data',
        body: 'We store a health profile only with explicit consent from the elder or their legal guardian, and we record who gave it and when. Medicines and carers’ visit reports are health data too.',
      },
      purpose: {
        title: 'Why we use it',
        body: 'To match a carer, run each visit, remind you of doses and check payments. We don’t sell data or use it for advertising. We read your phone’s location only when you ask us to set a pin.',
      },
      access: {
        title: 'Who can see it',
        body: 'Linked family. A carer, from accepting a job until it is done. Our staff, to check slips and solve problems. Your family can see each time a carer or staff opened the health profile. SMS and notification providers get only what they need to deliver a message.',
      },
      security: {
        title: 'How we protect it',
        body: 'Everything is encrypted on its way to us. Health data, addresses, notes and photos are stored encrypted. The copy on your phone is encrypted too, and is erased when you sign out.',
      },
      retention: {
        title: 'How long we keep it',
        body: 'Until you delete the profile or your account. After that we keep only records of bookings, payments, ratings and consent, without names or contact details.',
      },
      rights: {
        title: 'Your rights',
        body: 'In Settings you can export your data, withdraw consent and delete your account. You can correct a profile at any time. You may also complain to Thailand’s Personal Data Protection Committee.',
      },
    },
  },
  deleteAccount: {
    title: 'Delete account',
    heading: 'Before you go',
    message: 'Deleting your account signs you out everywhere and can’t be undone.',
    effects: {
      account: {
        title: 'Your details are erased',
        body: 'Name, number, notifications, messages and review text.',
      },
      ownProfiles: {
        title: 'Profiles linked only to you are erased',
        body: 'With their health data, medicines and reports.',
      },
      sharedProfiles: {
        title: 'Shared profiles stay with the family',
        body: 'Another linked relative takes over.',
      },
      carerProfile: {
        title: 'Your carer profile is erased',
        body: 'With your photo, licence number and location.',
      },
      payments: {
        title: 'Payment records are kept',
        body: 'Without your name or number, so wait for any refund first.',
      },
    },
    submit: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirm: 'Delete for good',
    done: 'Your account was deleted',
  },
  errors: {
    account_has_active_job:
      '{{elderName}} has a booking that isn’t finished, and you’re the only one linked. Finish or cancel it, or link another relative, first.',
    carer_has_active_job:
      'You have a job that isn’t closed yet. Withdraw from it, or finish it and wait for the family’s payment, first.',
  },
};
