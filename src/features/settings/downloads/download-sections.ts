import type { DownloadStatus, DownloadWithItem } from '@/downloads';

export interface DownloadSection {
  key: 'inProgress' | 'saved';
  data: DownloadWithItem[];
}

/**
 * Omits an empty section. Saved items with an update come first, then the largest, since those free
 * the most space.
 */
export function buildDownloadSections(
  downloads: DownloadWithItem[],
  getStatus: (id: string) => DownloadStatus,
): DownloadSection[] {
  const filterByState = (state: DownloadWithItem['state']) =>
    downloads.filter((download) => download.state === state);
  const getUpdateRank = ({ contentId }: DownloadWithItem) =>
    Number(getStatus(contentId).state === 'outdated');

  const sections: DownloadSection[] = [
    { key: 'inProgress', data: [...filterByState('queued'), ...filterByState('failed')] },
    {
      key: 'saved',
      data: filterByState('done').sort(
        (left, right) => getUpdateRank(right) - getUpdateRank(left) || right.bytes - left.bytes,
      ),
    },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
