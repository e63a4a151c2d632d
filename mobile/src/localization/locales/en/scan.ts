export const scan = {
  typeInstead: 'Type it instead',
  photo: {
    title: 'Scan serial',
    hint: 'Fill the photo with the serial plate or its barcode. It is read on this phone.',
    again: 'Scan another photo',
  },
  candidates: {
    hint: 'Check it against the plate, then tap the serial.',
    best: 'Best match',
  },
  live: {
    title: 'Scan a barcode',
    hint: 'Point the camera at the barcode on the filter.',
    notSerial: 'That barcode holds no serial. Try another one.',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
  },
  errors: {
    camera_denied: {
      title: 'Camera access is off',
      message:
        'Sootline needs the camera to read a serial. Allow it in Settings, or type the serial.',
    },
    gallery_denied: {
      title: 'Photo access is off',
      message:
        'Sootline needs your photos to read a serial from one. Allow it in Settings, or type the serial.',
    },
    camera_unavailable: {
      title: 'The camera did not open',
      message: 'Close other apps that use it and try again, or type the serial.',
    },
    gallery_unavailable: {
      title: 'The gallery did not open',
      message: 'Try again, or type the serial.',
    },
    unreadable: {
      title: 'The photo could not be read',
      message: 'Try again, or type the serial. The first scan on a phone may need a connection.',
    },
    no_serial: {
      title: 'No serial found',
      message: 'Wipe the plate, move closer and keep it upright. Or type the serial.',
    },
  },
} as const;
