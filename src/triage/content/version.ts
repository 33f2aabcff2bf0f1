/** Recorded in every assessment. Raise it with any change to a question, a level or a weight. */
export const CONTENT_VERSION = '2027.01.2';
