export const listen = {
  title: 'Listen',
  engine: 'Text for listening',
  play: 'Play',
  pause: 'Pause',
  skipBack: 'Back {{seconds}} seconds',
  skipForward: 'Forward {{seconds}} seconds',
  position: 'Listening position',
  speed: 'Speed',
  rate: '{{rate}}×',
  voice: 'Voice',
  chapters: 'Chapters',
  ended: 'You’ve reached the end.',
  failed: 'Speech stopped. Press Play to try again, or choose another voice.',
  languageMissing:
    'No voice for this book’s language ({{language}}) is installed. Add one in your device’s text-to-speech settings, or press Play to use another voice.',
  problems: {
    noVoice: {
      title: 'No voice is installed',
      message: 'Download a voice in your device’s text-to-speech settings, then try again.',
    },
    noText: { title: 'Nothing to read aloud', message: 'This book has only pictures.' },
    unreadable: {
      title: 'This can’t be read aloud',
      message: 'Endleaf couldn’t open the text of this item.',
    },
  },
} as const;
