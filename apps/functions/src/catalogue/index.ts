import { barcodeInput, manualAlbumInput } from '@cratefold/contracts';

import type { Services } from '../services';
import { memberCallable } from '../shared/callable';
import type { FunctionsByName } from '../shared/runtime';
import { addAlbum } from './add-album';
import { lookUpBarcode } from './look-up-barcode';

export function catalogueFunctions(services: Services): FunctionsByName {
  const { db } = services;
  return {
    lookUpBarcode: memberCallable(services, barcodeInput, ({ barcode }) =>
      lookUpBarcode(db, barcode),
    ),
    addAlbum: memberCallable(services, manualAlbumInput, (input, member) =>
      addAlbum(db, member.id, input),
    ),
  };
}
