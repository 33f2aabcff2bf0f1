export const HELP_LINES = {
  ambulance: '144',
  european: '112',
  police: '117',
  fire: '118',
  poison: '145',
  distress: '143',
  youth: '147',
  onCall: '0800 116 117',
  psychiatry: '022 372 38 62',
  samu: '15',
  deafFrance: '114',
} as const;

export type HelpLineId = keyof typeof HELP_LINES;
