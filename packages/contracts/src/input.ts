import { object, string, type ObjectShape, type StringSchema } from 'yup';

import { withCommas } from './wording';

/** Trimmed text. Unlike yup's own `string()`, it refuses a number rather than converting it. */
export function text(): StringSchema<string> {
  return string()
    .transform((_cast: unknown, given: unknown) =>
      typeof given === 'string' ? given.trim() : given,
    )
    .typeError('${path} must be text')
    .defined('${path} is missing');
}

export function textUpTo(length: number): StringSchema<string> {
  return text().max(length, `At most ${withCommas(length)} characters`);
}

/** An id that is safe inside a document path. */
export function id(): StringSchema<string> {
  return text().matches(/^[A-Za-z0-9][\w-]{0,299}$/, '${path} is not a valid id');
}

export function choice<Choice extends string>(choices: readonly Choice[]): StringSchema<Choice> {
  return text().oneOf(choices);
}

/** A form, or a request to a Function. */
export function fields<Shape extends ObjectShape>(
  shape: Shape,
): ReturnType<typeof object<object, Shape>> {
  return object<object, Shape>(shape).typeError('The request must be an object');
}
