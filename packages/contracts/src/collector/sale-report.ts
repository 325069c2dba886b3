import type { InferType } from 'yup';

import { pastDay } from '../days';
import { choice, fields } from '../input';
import { currencySchema, priceField } from './money';
import { CONDITIONS } from './owned-item';

export const saleInput = fields({
  condition: choice(CONDITIONS),
  price: priceField().test('positive', 'Enter a price above 0', (price) => Number(price) !== 0),
  currency: currencySchema,
  soldOn: pastDay(),
});
export type Sale = InferType<typeof saleInput>;

export interface SaleReport extends Sale {
  id: string;
  albumId: string;
  reporterId: string;
}
