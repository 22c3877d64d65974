import { useDownloads } from '@/downloads';

/** "Save all texts" creates hundreds of text-only downloads, so those are listed separately. */
export function useDownloadGroups() {
  const downloads = useDownloads();
  return {
    audioDownloads: downloads.filter(({ requestedContent }) => requestedContent !== 'text'),
    textDownloads: downloads.filter(({ requestedContent }) => requestedContent === 'text'),
  };
}
