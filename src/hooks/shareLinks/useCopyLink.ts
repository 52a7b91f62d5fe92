import { useAction } from '@/hooks/useAction';
import { usePlatform } from '@/hooks/usePlatform';
import { useToast } from '@/hooks/useToast';

export function useCopyLink(): (url: string) => Promise<void> {
  const { clipboard } = usePlatform();
  const showToast = useToast();

  return useAction('The link could not be copied', async (url: string) => {
    await clipboard.copyText(url);
    showToast('Link copied');
  });
}
