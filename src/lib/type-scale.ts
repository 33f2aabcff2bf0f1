/**
 * `maxScale` bounds the system's text size: large type grows less, so that its words still fit a
 * small phone, and so does the frame, so that it leaves room for the screen.
 */
export const TYPE_SCALE = {
  footnote: { size: 14, lineHeight: 18, maxScale: 1.2 },
  caption: { size: 15, lineHeight: 21, maxScale: 2 },
  body: { size: 17, lineHeight: 24, maxScale: 2 },
  bar: { size: 18, lineHeight: 22, maxScale: 1.2 },
  lead: { size: 20, lineHeight: 26, maxScale: 1.7 },
  title: { size: 24, lineHeight: 30, maxScale: 1.5 },
  display: { size: 28, lineHeight: 33, maxScale: 1.35 },
  code: { size: 36, lineHeight: 44, maxScale: 1 },
} as const;

/** Has no `lineHeight`, which shifts the text of a single-line TextInput off centre on iOS. */
export const INPUT_FONT = { size: 17, maxScale: 2 } as const;
