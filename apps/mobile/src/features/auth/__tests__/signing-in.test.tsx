import { paths } from '@cratefold/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createCollection } from '@test/builders';
import { createMember, createUser } from '@test/clients';
import { eventually } from '@test/eventually';
import { linkSentTo } from '@test/inbox';
import { expectToSee, launch, signInAs, signUpAs, tap, type } from '@test/phone';
import { authMailsTo, read } from '@test/server';

const HOME = 'Follow people to see their reviews';

async function signInByLink(phone, email) {
  await type('E-mail', email);
  await tap('E-mail me a link', 'Send link');
  await expectToSee('Check your e-mail');
  phone.openLink(`cratefold://${new URL(linkSentTo(email)).hash.slice(2)}`);
}

it('tidies the handle and sends the verification e-mail on sign-up', async () => {
  await launch();

  await signUpAs({ email: 'tidy@example.com', handle: ' @Tidy_Fan ' });

  await expectToSee(HOME);
  expect(await read(paths.handle('tidy_fan'))).toBeDefined();
  await eventually(async () =>
    expect(await authMailsTo('tidy@example.com')).toEqual(['VERIFY_EMAIL']),
  );
});

it('asks for another handle when the first is taken', async () => {
  const { handle } = await createMember();
  await launch();

  await signUpAs({ email: 'second@example.com', handle });
  await expectToSee('That handle is taken');
  await type('Handle', 'second_choice');
  await tap('Continue');

  await expectToSee(HOME);
});

it('keeps the sign-up form when the address is taken', async () => {
  const { email } = await createMember();
  await launch();

  await signUpAs({ email, handle: 'still_here' });

  await expectToSee(/already has an account/);
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('still_here');
});

it('asks someone who is signed in without a handle to choose one', async () => {
  await launch(await createUser());

  await expectToSee('Choose a handle');
});

it('keeps the form when sign-in is refused', async () => {
  const { email } = await createMember();
  await launch();

  await signInAs({ email, password: 'not this one' });

  await expectToSee('Wrong e-mail or password');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
});

it('says so when sign-in is tried offline', async () => {
  const phone = await launch();
  phone.loseSignal();

  await signInAs({ email: 'any@example.com', password: 'any' });

  await expectToSee(/Can’t reach Cratefold/);
});

it('sends a password reset', async () => {
  const { email } = await createMember();
  await launch();

  await type('E-mail', email);
  await tap('Forgot password?', 'Send link');

  await expectToSee('Check your e-mail');
  expect(await authMailsTo(email)).toEqual(['PASSWORD_RESET']);
});

it('takes a new address from its link to the handle screen', async () => {
  await signInByLink(await launch(), 'linked@example.com');

  await expectToSee('Choose a handle');
});

it('says so when a link ends an unverified password', async () => {
  const { email } = await createMember();

  await signInByLink(await launch(), email);

  await expectToSee(/password that was never verified/);
  await expectToSee(HOME);
});

it('explains a link that has expired', async () => {
  await launch(undefined, { link: 'cratefold://sign-in/stale' });

  await expectToSee(/expired or been used/);
});

it('leaves nothing on the phone after signing out', async () => {
  const member = await createMember();
  const { name } = await createCollection(member);
  await launch(member);
  await tap('Library');
  await expectToSee(name);

  await tap('Profile', 'Settings', 'Sign out');

  await expectToSee('Create an account');
  await eventually(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});
