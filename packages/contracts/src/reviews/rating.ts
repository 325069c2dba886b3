export const RATINGS: readonly number[] = [0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5];

/** How many people gave each of `RATINGS`, in that order. */
export type RatingHistogram = number[];

export const RATINGS_FOR_AN_AVERAGE = 3;

export function emptyHistogram(): RatingHistogram {
  return RATINGS.map(() => 0);
}

export function ratingCount(histogram: RatingHistogram): number {
  return histogram.reduce((total, count) => total + count, 0);
}

/** The mean to one decimal place, or null while there are too few ratings. */
export function averageRating(histogram: RatingHistogram): number | null {
  const count = ratingCount(histogram);
  if (count < RATINGS_FOR_AN_AVERAGE) return null;
  // Summing in whole tenths keeps a mean such as 4.05 from rounding the wrong way.
  const tenths = histogram.reduce((total, people, index) => total + people * (index + 1) * 5, 0);
  return Math.round(tenths / count) / 10;
}
