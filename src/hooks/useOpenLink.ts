import { useDialogs } from './useDialogs';
import { usePlatform } from './usePlatform';
import { useToast } from './useToast';

const FAILURE_TEXT = {
  // Cancelling the iOS call prompt also rejects, so this title does not claim a failure.
  phone: { title: 'If the call did not start', copyLabel: 'Copy number' },
  map: { title: 'The map did not open', copyLabel: 'Copy address' },
  website: { title: 'The website did not open', copyLabel: 'Copy address' },
};

type ExternalLink = {
  kind: keyof typeof FAILURE_TEXT;
  url: string;
  /** The number or address as the user reads it. */
  text: string;
};

/** Returns the function that opens a link in another app, or offers to copy its `text`. */
export function useOpenLink(): (link: ExternalLink) => void {
  const { linking, clipboard } = usePlatform();
  const { askConfirmation, showError } = useDialogs();
  const showToast = useToast();

  async function offerCopy({ kind, text }: ExternalLink): Promise<void> {
    const { title, copyLabel } = FAILURE_TEXT[kind];
    const isConfirmed = await askConfirmation({
      title,
      message: text,
      confirmLabel: copyLabel,
      cancelLabel: 'Close',
    });
    if (!isConfirmed) return;
    await clipboard.copyText(text);
    showToast('Copied');
  }

  // Not `useAction`: `openUrl` may never settle on iOS, which would block every later press.
  return (link) => {
    linking
      .openUrl(link.url)
      .catch(() => offerCopy(link))
      .catch((error: unknown) => showError('This could not be copied', error));
  };
}
