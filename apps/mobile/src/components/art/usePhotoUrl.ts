import { useServices } from '@/services/services';

export function usePhotoUrl(key: string | null | undefined): string | null {
  const { media } = useServices();
  return key ? media.url(key) : null;
}
