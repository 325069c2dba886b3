import { screen } from '@testing-library/react-native';

import { expectToSee, tap, type } from './gestures';

// The ways that a person takes to each screen.

export async function searchFor(query: string, tab = 'Albums') {
  await tap('Search', 'Search');
  await type('Albums, artists and people', query);
  await tap(tab);
}

export async function openAlbum({ title }) {
  await searchFor(title);
  await tap(title);
  await expectToSee('Write review');
}

export async function openProfile({ handle }) {
  await searchFor(handle, 'Users');
  await tap(handle);
  await screen.findByLabelText(/^Followers/);
}

export async function signInAs({ email, password }) {
  await type('E-mail', email);
  await type('Password', password);
  await tap('Sign in');
}

export async function signUpAs({ email, handle }) {
  await tap('Create an account');
  await type('Handle', handle);
  await type('E-mail', email);
  await type('Password', 'long enough');
  await tap('Sign up');
}

export async function askToDeleteAccount({ handle }) {
  await tap('Profile', 'Settings', 'Delete my account');
  await type('Type your handle to confirm', handle);
}
