import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  getMediaLibraryPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

const queryKey = ['photoAccess'] as const;

export function usePhotoAccess(): { isDenied: boolean; request: () => Promise<boolean> } {
  const queries = useQueryClient();
  const { data } = useQuery({
    queryKey,
    queryFn: () => getMediaLibraryPermissionsAsync(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function request(): Promise<boolean> {
    const answer = await requestMediaLibraryPermissionsAsync();
    queries.setQueryData(queryKey, answer);
    return answer.granted;
  }
  return { isDenied: data?.status === 'denied', request };
}
