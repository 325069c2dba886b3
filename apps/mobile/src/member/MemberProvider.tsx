import type { Profile } from '@cratefold/contracts';
import { useQuery } from '@tanstack/react-query';
import { createContext, useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { DeviceStore } from '@/offline/DeviceStore';
import { watchConnection } from '@/services/connection';
import { useServices } from '@/services/services';

import { openMember, type Member } from './openMember';

const MemberContext = createContext<Member | null>(null);
const MyProfileContext = createContext<Profile | null>(null);

export function useMember(): Member {
  return useRequiredContext(MemberContext);
}

export function useMyProfile(): Profile {
  return useRequiredContext(MyProfileContext);
}

interface MemberProviderProps extends PropsWithChildren {
  profile: Profile;
  device: DeviceStore;
}

export function MemberProvider({
  profile,
  device,
  children,
}: MemberProviderProps): ReactElement | null {
  const { client } = useServices();
  const { data: member } = useQuery({
    queryKey: ['member'],
    queryFn: () => openMember(client, device),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    throwOnError: true,
  });

  useEffect(() => {
    if (!member) return;
    const stop = watchConnection((isOnline) => (isOnline ? member.connect() : member.disconnect()));
    return () => {
      stop();
      void member.disconnect();
    };
  }, [member]);

  useEffect(() => member?.people.put([[profile.id, profile]]), [member, profile]);

  if (!member) return null;
  return (
    <MemberContext value={member}>
      <MyProfileContext value={profile}>{children}</MyProfileContext>
    </MemberContext>
  );
}
