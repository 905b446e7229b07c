/** In the order of `WeeklyReview.answers`. */
export const REVIEW_QUESTIONS = [
  'What helped this week?',
  'What crept into the gap?',
  'What one thing will you change?',
] as const;

export const ALIGNMENT_QUESTION = 'How well did the week match your values?';
