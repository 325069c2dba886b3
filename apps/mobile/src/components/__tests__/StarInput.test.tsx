import { render } from '@testing-library/react-native';
import { useState } from 'react';
import { expectToSee, tap } from '@test/phone';

import { StarInput } from '../ratings/StarInput';

function Rating() {
  const [rating, setRating] = useState(null);
  return <StarInput value={rating} onChange={setRating} />;
}

beforeEach(() => {
  render(<Rating />);
});

it('gives a whole star at the first tap', async () => {
  await tap('4 stars');

  await expectToSee(/^4 of 5/);
});

it('gives the half at the second tap', async () => {
  await tap('1 star', '0.5 stars');

  await expectToSee(/^0.5 of 5/);
});

it('clears the rating at the third tap', async () => {
  await tap('4 stars', '3.5 stars', 'Clear the rating');

  await expectToSee(/^Not rated/);
});

it('starts from the whole again on another star', async () => {
  await tap('4 stars', '3.5 stars', '3 stars');

  await expectToSee(/^3 of 5/);
});
