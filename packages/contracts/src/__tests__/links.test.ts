import { parseAppLink, webAddressOf } from '../links';

it('reads a collection from the app’s own scheme', () => {
  expect(parseAppLink('cratefold://collections/me/c-1')).toEqual({
    to: 'collection',
    ownerId: 'me',
    collectionId: 'c-1',
  });
});

it('keeps a sign-in code out of the part of the address that a server sees', () => {
  const { pathname, search } = new URL(
    webAddressOf({ to: 'signIn', code: 'secret' }, 'https://example.com'),
  );
  expect(pathname + search).not.toContain('secret');
});

it.each(['cratefold://', 'cratefold://collections/me', 'cratefold://collections/../x'])(
  'finds no target in %s',
  (url) => {
    expect(parseAppLink(url)).toBeNull();
  },
);
