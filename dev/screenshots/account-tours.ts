import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { openDeletion } from '../../apps/functions/src/deletion/open-deletion';
import { functionsUrlOn } from '../addresses';
import { PASSWORD } from '../logins';
import { PREVIEW_URL, type Preview } from './preview';

export async function newcomerTour(app: Preview): Promise<void> {
  await app.signIn('newcomer');
  await app.shoot('empty-home');
  await app.visit('empty-collections', 'Library');
  await app.visit('empty-shelf', 'Shelf');
  await app.visit('empty-queue', 'Queue');
  await app.visit('empty-speedrate', 'Speedrate');
  await app.visit('empty-profile', 'Back', 'Profile');
  await app.visit('empty-follows', 'Followers');
  await app.page.goto(`${PREVIEW_URL}/collections/collector/gift-ideas`);
  await app.see('not available');
  await app.shoot('collection-unavailable');
}

export async function accountTour(app: Preview): Promise<void> {
  await app.page.goto(`${PREVIEW_URL}/sign-in/used-code`);
  await app.see('expired');
  await app.shoot('sign-in-link-expired');
  await app.visit('sign-in', 'Back to sign-in');
  await app.type('E-mail', 'passing@cratefold.test');
  await app.type('Password', PASSWORD);
  await app.visit('sign-in-refused', 'Sign in');
  await app.visit('sign-in-by-link', 'E-mail me a link');
  await app.visit('reset-password-sent', 'Back', 'Forgot password?', 'Send link');

  await app.tap('Back', 'Create an account');
  await app.type('E-mail', 'passing@cratefold.test');
  await app.type('Password', PASSWORD);
  await app.type('Handle', 'ab');
  await app.visit('sign-up', 'Sign up');
  await app.type('Handle', 'side_b');
  await app.tap('Sign up');
  await app.see('That handle is taken');
  await app.shoot('choose-handle');
  await app.type('Handle', 'just_passing');
  await app.visit('delete-account', 'Continue', 'Profile', 'Settings', 'Delete my account');
  await app.type('Type your handle to confirm', 'just_passing');
  await app.shoot('delete-account-typed');

  // As if the server had stopped after its first step.
  const { uid } = await getAuth().getUserByEmail('passing@cratefold.test');
  await openDeletion(getFirestore(), uid);
  await app.see('partly deleted');
  await app.shoot('finish-deleting');
  await app.tap('Finish deleting');
  await app.see('Your account is deleted');
  await app.shoot('farewell');

  await app.page.goto(`${functionsUrlOn()}/openApp#/collections/friend/better-on-side-two`);
  await app.page.locator('[href="cratefold://collections/friend/better-on-side-two"]').waitFor();
  await app.shoot('link-page');
}
