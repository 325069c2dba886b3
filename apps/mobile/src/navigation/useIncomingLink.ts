import { parseAppLink, type AppLink } from '@cratefold/contracts';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect, useState } from 'react';

/** The link that the app was last opened with. It waits here, through sign-in, until it is dropped. */
export function useIncomingLink(): [link: AppLink | null, drop: () => void] {
  const [links, setLinks] = useState<AppLink[]>([]);

  useEffect(() => {
    function receive(url: string | null): void {
      const link = parseAppLink(url ?? '');
      // A sign-in link goes ahead of a waiting collection, which may be why they are signing in.
      if (link) setLinks((waiting) => [link, ...waiting.filter((other) => other.to !== link.to)]);
    }
    void getInitialURL().then(receive);
    const subscription = addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
  }, []);

  const [link = null] = links;
  return [link, () => setLinks((waiting) => waiting.filter((other) => other !== link))];
}
