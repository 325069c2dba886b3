import { Refusal, Unreachable } from '@cratefold/api';
import { paths } from '@cratefold/contracts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createAlbum } from '@test/builders';
import { createMember } from '@test/clients';
import {
  answerPhotoAccess,
  control,
  expectNotToSee,
  expectToSee,
  launch,
  listInView,
  searchFor,
  tap,
  type,
} from '@test/phone';
import { db, read } from '@test/server';

let member, phone;
beforeEach(async () => {
  member = await createMember();
  phone = await launch(member);
});

it('lists a followed artist', async () => {
  const { artist } = await createAlbum();
  await searchFor(artist.name, 'Artists');
  await tap(artist.name, 'Follow');
  await expectToSee('1 follower');

  await tap('Profile', 'Artists: 1');

  await expectToSee(artist.name);
});

it('stays where it was scrolled to when another tab is chosen', async () => {
  await tap('Profile');
  await expectToSee('No reviews yet');
  fireEvent.scroll(listInView(), { nativeEvent: { contentOffset: { y: 240 } } });

  await tap('Heard');
  fireEvent(listInView(), 'layout', { nativeEvent: { layout: {} } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ y: 240 }),
  );
});

describe('editing', () => {
  beforeEach(() => tap('Profile', 'Edit profile'));

  async function chooseAvatar() {
    await tap('Avatar');
    await waitFor(() => screen.UNSAFE_getByProps({ source: 'file://photo.jpg' }));
  }

  it('saves the name, the bio and a favourite', async () => {
    const album = await createAlbum();

    await type('Name', 'Night Owl');
    await type('Bio', 'Mostly after dark.');
    await type('Add a favourite', album.title);
    await tap(album.title, 'Save');

    await expectToSee('Night Owl');
    await expectToSee('Mostly after dark.');
    await expectToSee(album.title);
  });

  it('shows the progress of an upload', async () => {
    jest
      .spyOn(phone.media, 'put')
      .mockImplementation((_key, _bytes, _mime, onProgress) => new Promise(() => onProgress(0.4)));
    await chooseAvatar();

    await tap('Save');

    expect(
      await screen.findByRole('progressbar', { name: 'Uploading', value: { now: 40 } }),
    ).toBeOnTheScreen();
  });

  it('retries an upload that failed', async () => {
    const put = jest.spyOn(phone.media, 'put').mockRejectedValueOnce(new Unreachable());
    await chooseAvatar();
    await tap('Save');
    await expectToSee(/Can’t reach Cratefold/);
    // The rules look for the record that the real store would make.
    await db.doc(paths.photo(put.mock.lastCall[0])).set({ ownerId: member.uid });

    await tap('Retry');

    await control('Settings');
    expect([...phone.media.files.keys()]).toEqual([
      (await read(paths.profile(member.uid))).avatarKey,
    ]);
  });

  it('keeps the default avatar when the photo is refused', async () => {
    jest.spyOn(phone.media, 'put').mockRejectedValue(new Refusal('That photo is damaged'));
    await chooseAvatar();
    await tap('Save');
    await expectToSee('That photo is damaged');

    await tap('Save');

    await control('Settings');
    expect(await read(paths.profile(member.uid))).toMatchObject({ avatarKey: null });
  });

  it('hides the pickers when photo access is denied', async () => {
    answerPhotoAccess('denied');

    await tap('Avatar');

    await expectToSee(/allow photo access/);
    await expectNotToSee(/^(Avatar|Banner)$/);
  });
});
