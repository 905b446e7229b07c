import { createCompositeId } from './dataset';
import type { Value } from './records/profile';
import { PROGRAM_DAY_COUNT, type RatingDay, type ValueRating } from './records/program';
import { ValidationError } from './validation';

/** Keyed by value id. */
type RatingsByValue = Partial<Record<string, number>>;

export interface RatingsInput {
  programId: string;
  dayNumber: RatingDay;
  ratings: RatingsByValue;
}

export function getRatingDay(dayNumber: number): RatingDay {
  return dayNumber === 1 ? 1 : PROGRAM_DAY_COUNT;
}

export function getRatingsByValue(
  valueRatings: readonly ValueRating[],
  programId: string,
  dayNumber: RatingDay,
): RatingsByValue {
  return Object.fromEntries(
    valueRatings
      .filter((record) => record.programId === programId && record.dayNumber === dayNumber)
      .map(({ valueId, rating }) => [valueId, rating]),
  );
}

export function areAllRated(values: readonly Value[], ratings: RatingsByValue): boolean {
  return values.every(({ id }) => ratings[id] !== undefined);
}

/** Each of `values` needs a rating. The error is keyed by the id of the first that has none. */
export function parseRatingsInput(
  { programId, dayNumber, ratings }: RatingsInput,
  values: readonly Value[],
): ValueRating[] {
  return values.map(({ id: valueId, name }) => {
    const rating = ratings[valueId];
    if (rating === undefined)
      throw new ValidationError({ [valueId]: `Choose a rating for ${name}.` });
    const id = createCompositeId(programId, dayNumber, valueId);
    return { id, programId, valueId, dayNumber, rating };
  });
}
