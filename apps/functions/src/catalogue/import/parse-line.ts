import { ValidationError } from 'yup';

interface LineSchema<Value> {
  validateSync(value: unknown, options: { strict: boolean }): Value;
}

export function parseLine<Value>(
  text: string,
  schema: LineSchema<Value>,
): { value: Value } | { problem: string } {
  try {
    return { value: schema.validateSync(JSON.parse(text), { strict: true }) };
  } catch (error) {
    if (error instanceof SyntaxError) return { problem: 'not one JSON object in UTF-8' };
    if (!(error instanceof ValidationError)) throw error;
    // yup's message for a wrong type prints the whole value, which can be megabytes.
    const isWrongType = error.type === 'typeError';
    return {
      problem: isWrongType
        ? `${error.path || 'the line'} must be of type ${error.params?.type}`
        : error.message,
    };
  }
}
