import { currencySchema, type ExchangeRates } from '@cratefold/contracts';
import { XMLParser } from 'fast-xml-parser';
import { array, object, string } from 'yup';

const TIMEOUT_MS = 20_000;

const rate = string()
  .required()
  .matches(/^\d+(\.\d+)?$/)
  .test('positive', (value) => Number(value) > 0);

const daySchema = object({
  time: string()
    .required()
    .matches(/^\d{4}-\d\d-\d\d$/),
  Cube: array(object({ currency: currencySchema, rate }))
    .required()
    .min(1),
}).required();

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
  isArray: (_, path) => path === 'Envelope.Cube.Cube.Cube',
});

/** Reads rates in the format of the European Central Bank's `eurofxref-daily.xml`. */
export async function fetchEcbRates(url: string): Promise<ExchangeRates> {
  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`The source of exchange rates answered ${response.status}`);

  const mustBeWellFormed = true;
  const document = parser.parse(await response.text(), mustBeWellFormed);
  const day = await daySchema.validate(document.Envelope?.Cube?.Cube);
  return {
    date: day.time,
    perEuro: Object.fromEntries(day.Cube.map((cube) => [cube.currency, cube.rate])),
  };
}
