export type AppLink =
  { to: 'collection'; ownerId: string; collectionId: string } | { to: 'signIn'; code: string };

export const APP_SCHEME = 'cratefold';

/**
 * The web address that opens the app. The target follows a `#`, so that it never reaches a server
 * or its logs.
 */
export function webAddressOf(link: AppLink, functionsUrl: string): string {
  const target =
    link.to === 'signIn'
      ? `sign-in/${link.code}`
      : `collections/${link.ownerId}/${link.collectionId}`;
  return `${functionsUrl}/openApp#/${target}`;
}

export function parseAppLink(url: string): AppLink | null {
  const [, ownerId, collectionId] = /\/collections\/([\w-]+)\/([\w-]+)$/.exec(url) ?? [];
  if (ownerId && collectionId) return { to: 'collection', ownerId, collectionId };

  const [, code] = /\/sign-in\/([\w-]+)$/.exec(url) ?? [];
  return code ? { to: 'signIn', code } : null;
}
