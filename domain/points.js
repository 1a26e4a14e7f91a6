export const POINTS = { review: 5, approved_submission: 20, profile_complete: 10 };

/** The most points that reviews earn in one UTC day. */
export const DAILY_REVIEW_POINTS = 10;
