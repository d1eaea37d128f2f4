export const family = {
  deletedAccount: 'Deleted account',
  noElder: {
    title: 'No profile yet',
    message: 'Add a profile, or link to one that your family has made.',
  },
  sections: {
    about: 'Personal details',
    address: 'Home address',
    health: 'Health profile',
  },
  fields: {
    name: 'Full name',
    birthDate: 'Date of birth',
    sex: 'Sex',
    address: 'Address',
    province: 'Province',
    pin: 'Location pin',
    conditions: 'Chronic conditions',
    otherConditions: 'Other condition',
    drugAllergies: 'Drug allergies',
    bloodGroup: 'Blood group',
    rhFactor: 'Rh factor',
    selfCareLevel: 'Self-care',
    devices: 'Assistive devices',
    otherDevices: 'Other device',
    consentBasis: 'Consent',
  },
  health: {
    missing: 'No health profile yet, so allergies and conditions aren’t known.',
    noneRecorded: 'None recorded',
    allergicTo: 'Allergic to {{names}}',
  },
  form: {
    step: 'Step {{current}} of {{total}} · {{section}}',
    birthDateHint: 'The year can be 1948 or 2491 (Buddhist era).',
    addressPlaceholder: 'House number, soi, road, subdistrict, district',
    addressHint: 'A carer sees this only after accepting a booking.',
    pinIntro:
      'A pin helps us find the nearest carers. If you’re not at the home, paste its coordinates or a map link.',
    pinLabel: 'Coordinates or map link',
    pinSet: 'Pinned at {{coordinates}}',
    useLocation: 'Use my current location',
    location: {
      denied:
        'Location is turned off for Klaijai. Allow it in your phone’s settings, or paste the coordinates.',
      imprecise:
        'We could find only your rough position. Allow precise location for Klaijai in your phone’s settings, or paste the coordinates.',
      unavailable:
        'We couldn’t find your position. Try again near a window, or paste the coordinates.',
    },
    allergyHint: 'Carers see these first. Leave empty if there are none.',
    addEntry: {
      drugAllergies: 'Add a drug allergy',
      otherConditions: 'Add another condition',
      otherDevices: 'Add another device',
    },
    entryLabel: {
      drugAllergies: 'Drug allergy {{number}}',
      otherConditions: 'Other condition {{number}}',
      otherDevices: 'Other device {{number}}',
    },
    removeEntry: 'Remove {{label}}',
    checkFields: 'Please check: {{fields}}',
    saveProfile: 'Save profile',
    saved: 'Profile saved',
    skip: {
      label: 'Skip for now',
      title: 'Save without a health profile?',
      message:
        'Nothing on this step is saved, so carers won’t know about allergies or conditions. You can add them later.',
      confirm: 'Save without it',
    },
    conflict: {
      title: '{{name}} just changed this profile',
      message:
        'The form now has their changes and yours. Where you both changed the same thing, it shows yours. Check it and save again.',
      savedValues: 'What they saved',
      notSaved: 'Your changes aren’t saved yet.',
    },
  },
  consent: {
    wording:
      'Klaijai stores this health profile, encrypted, to arrange care. Linked family can see it, and so can a carer during a job that they accepted. Withdrawing consent at any time erases it.',
    basis: {
      self: 'I agree to this use of my health data',
      elder_agreed: 'They have agreed to this',
      legal_guardian: 'I am their legal guardian and I agree',
    },
    record: {
      self: '{{name}} gave consent on {{date}}',
      elder_agreed: '{{name}} confirmed the elder’s consent on {{date}}',
      legal_guardian: '{{name}} gave consent as legal guardian on {{date}}',
    },
  },
  profile: {
    title: 'Profile',
    age: '{{age}} years old',
    born: 'Born {{date}}',
    editSection: 'Edit: {{section}}',
    addHealth: 'Add a health profile',
    pinned: 'Location pinned',
    notPinned: 'No location pin',
    updated: 'Last edited by {{name}}, {{date}}',
    emergencyCard: 'Emergency card',
    delete: {
      label: 'Delete profile',
      title: 'Delete {{name}}’s profile?',
      message:
        'The health profile, medicines and visit reports are erased for everyone in the family. This can’t be undone.',
      done: 'Profile deleted',
      blockedTitle: 'This profile can’t be deleted yet',
      seeBookings: 'See bookings',
    },
  },
  members: {
    title: 'Family',
    self: '{{name}} (you)',
    manager: 'Manages the profile',
    linkedOn: 'Linked {{date}}',
    intro: 'Everyone here can see the profile, book care, pay and follow visits.',
    askManager: 'To add someone, ask {{name}} to show their QR code.',
    keep: 'Cancel',
    invite: {
      link: 'Invite a relative',
      claim: 'Connect the elder’s own phone',
    },
    inviteHint: {
      link: 'Show them a QR code to scan',
      claim: 'They then manage the profile themselves',
    },
    unlink: {
      label: 'Unlink',
      accessibilityLabel: 'Unlink from {{elderName}}',
      title: 'Unlink from {{elderName}}?',
      message:
        'You’ll no longer see the profile, bookings or medicines. The rest of the family keeps them.',
      done: 'Unlinked from {{elderName}}',
    },
    remove: {
      label: 'Remove',
      accessibilityLabel: 'Remove {{name}}',
      title: 'Remove {{name}}?',
      message: '{{name}} will no longer see the profile, bookings or medicines, and will be told.',
      done: '{{name}} was removed',
    },
  },
  code: {
    instructions: {
      link: 'Ask your relative to open Klaijai, tap “Scan elder’s QR” and point the camera here.',
      claim:
        'On the elder’s phone, sign up as an elder, tap “My family already added me” and scan this.',
    },
    managerOnly: '{{name}} manages this profile',
    qrLabel: 'QR code for linking',
    orType: 'Or they can type this code',
    copy: 'Copy code',
    copied: 'Code copied',
    renewsIn: 'New code in {{time}}',
    warning: 'Share it only with family. It works once and opens the health profile.',
    linked: '{{name}} is now linked',
    linkedMessage: 'They can now see the profile, book care and follow visits.',
    showAnother: 'Invite another relative',
  },
  scan: {
    claimTitle: 'Find my profile',
    method: 'How to link',
    camera: 'Scan QR',
    keyboard: 'Type code',
    instructions: {
      relative:
        'The elder taps “My QR” on their home screen. If a relative manages the profile, they tap “Invite a relative”.',
      elder:
        'Ask your family to open your profile, then tap “Family” and “Connect the elder’s own phone”.',
    },
    codeLabel: '8-character code',
    codeHint: 'It’s under the QR code.',
    askTitle: 'Use the camera to scan',
    askMessage: 'The camera only reads the QR code. No picture is saved.',
    blockedMessage:
      'The camera is turned off for Klaijai. Allow it in your phone’s settings, or type the code.',
    notLinked: 'Not linked yet',
    allow: 'Allow camera',
    refused: 'The camera is turned off for Klaijai. Type the code instead.',
    openSettings: 'Open settings',
    foreignQr: 'This isn’t a Klaijai QR code. Scan the one shown in the Klaijai app.',
    scanAgain: 'Scan again',
    confirm: {
      relative: {
        title: 'Link to {{name}}?',
        message:
          'You’ll be able to see their profile, book care and follow visits. They’ll be told that you linked.',
        label: 'Link',
        done: 'Linked to {{name}}',
      },
      elder: {
        title: 'Are you {{name}}?',
        message: 'This becomes your profile. Your family stays linked.',
        label: 'Yes, this is me',
        done: 'The profile is now yours',
      },
    },
  },
  errors: {
    birth_date_in_future: 'This date is in the future. Check the year.',
    choice_required: 'Please choose one',
    pin_outside_thailand:
      'This location is outside Thailand. Paste the home’s coordinates instead.',
    pin_unreadable: 'We can’t find coordinates here. They look like 13.7262, 100.5293.',
    pin_link_without_coordinates:
      'This link holds no coordinates. In the map app, press and hold on the home, then copy the two numbers.',
    consent_required: 'We need consent to store health data.',
    elder_edit_conflict: 'Someone else just changed this profile. Please save again.',
    elder_profile_exists: 'This elder’s account already has a profile.',
    elder_has_active_job:
      'This profile has a booking that isn’t finished. Cancel it, or complete and pay for it, first.',
    elder_limit_reached: 'An account can have up to {{limit}} elders.',
    family_limit_reached: 'This profile already has {{limit}} linked accounts, which is the limit.',
    link_code_malformed: 'The code has 8 English letters and digits.',
    link_code_incorrect: 'This code isn’t right. Tries left:\u00a0{{remainingAttemptCount}}',
    link_code_expired: 'This code has expired. Ask for a new one.',
    link_code_for_elder:
      'This code is for the elder’s own phone. Ask for the “Invite a relative” code.',
    link_code_for_relative:
      'This code is for a relative. Ask for the “Connect the elder’s own phone” code.',
    link_locked: 'Too many wrong codes. You can try again at {{retryAt}}.',
    already_linked: 'You’re already linked to this elder.',
    last_family_member: 'You’re the only one linked. Delete the profile instead.',
  },
};
