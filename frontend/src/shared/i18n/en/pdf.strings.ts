export const pdf = {
  pages: 'PDF pages',
  pageFailed: 'This page is damaged and can’t be shown.',
  internalLink: 'Link within this document',
  errors: {
    damaged: 'This PDF is damaged. Try importing another copy of it.',
    tooLarge: 'This PDF is too large for this device’s memory.',
    unknown: 'Something went wrong while opening this PDF.',
  },
  simpleView: 'Showing this PDF in a simpler view, without search or highlights.',
  appearance: {
    layout: 'Layout',
    layouts: { continuous: 'Continuous', singlePage: 'Single page' },
    cropMargins: 'Crop margins',
    cropMarginsDescription: 'Hide the blank edges, so the text is larger',
  },
  password: {
    title: 'This PDF is locked',
    message: 'Enter the password for “{{title, truncated}}”.',
    field: 'Password',
    remember: 'Remember on this device',
    unlock: 'Unlock',
    missing: 'Enter the password.',
    incorrect: 'That password isn’t right. Check it and try again.',
  },
} as const;
