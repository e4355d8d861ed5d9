export const stay = {
  guestCount: {
    one: '%{count} guest',
    other: '%{count} guests',
  },
  nightCount: {
    one: '%{count} night',
    other: '%{count} nights',
  },
  checkedIn: 'Checked in',
  accessEnded:
    'Your access ended at %{time}. Ask the hotel if you need more time. You will be checked out automatically at %{checkOutTime}.',
  booking: {
    instructions: 'To check in, enter the code from your booking e-mail and your surname.',
    code: 'Booking code',
    surname: 'Surname',
    paste: 'Paste code',
    pasteFailed: 'No booking code to paste. Copy it from your e-mail, or type it.',
    find: 'Find my booking',
    signedInAs: 'You are signed in as %{email}.',
    lockedOut: 'Too many tries. Try again in %{duration}, or ask the hotel to check your booking.',
  },
  scan: {
    title: 'Scan QR code',
    instructions: 'Point the camera at the QR code in your booking e-mail.',
    unrelatedCode: 'This QR code is not a booking code. Scan the one in your booking e-mail.',
    typeInstead: 'Type the code instead',
    refusedTitle: 'Camera access is off',
    refusedMessage:
      'Stayfob uses the camera only to read your booking code. Allow access, or type the code.',
    allow: 'Allow camera',
    openSettings: 'Open settings',
    unavailable: 'The camera did not start',
  },
  checkIn: {
    title: 'Check-in',
    from: 'Check in from',
    guests: 'Guests',
    terms: 'Hotel terms',
    defaultTerms: 'The terms of your booking apply.',
    readTerms: 'Read all',
    acceptTerms: 'I agree to the terms',
    action: 'Check in',
    otherPhones:
      'Checking in signs out your other phones. To share the key, sign in on them again afterwards.',
    needHelp: 'Need help?',
  },
  checkOut: {
    title: 'Check-out',
    action: 'Check out',
    deadline: 'Check out by',
    submit: 'Check out now',
    consequence:
      'When you check out, door and lift access end at once on every phone. Take your belongings with you first.',
    confirmTitle: 'Check out of room %{room}?',
    confirmMessage: 'You will not be able to open the door again. This cannot be undone.',
    done: 'You are checked out of room %{room}.',
  },
};
