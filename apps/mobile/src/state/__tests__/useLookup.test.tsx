import { renderHook, waitFor } from '@testing-library/react-native';

import { AccountScope } from '@/navigation/AccountScope';

import { Lookup } from '../Lookup';
import { useLookup } from '../useLookup';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('asks again by itself for an item that failed to load', async () => {
  const fetchMany = jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(['Blue']);
  const titles = new Lookup('albums', fetchMany);

  const { result } = renderHook(() => useLookup(titles, 'blue'), { wrapper: AccountScope });

  await waitFor(() => expect(result.current.data).toBe('Blue'));
});
