import { useTranslation } from 'react-i18next';

import { ContentRow, Icon, OptionsSheet, RowGroup } from '@/components';
import type { DownloadContent } from '@/database/download-repository';

import { useAppendSize } from './use-download-description';
import { useDownloadStatus } from './use-downloads';

interface DownloadOptionsSheetProps {
  itemId: string;
  itemTitle: string;
  onSelect(content: DownloadContent): void;
  onClose(): void;
}

/** Open while it is mounted. */
export function DownloadOptionsSheet(props: DownloadOptionsSheetProps) {
  const { itemId, itemTitle, onSelect, onClose } = props;
  const { t } = useTranslation('downloads');
  const appendSize = useAppendSize();
  const { isStored, bytes } = useDownloadStatus(itemId);

  function selectContent(content: DownloadContent) {
    onClose();
    onSelect(content);
  }

  return (
    <OptionsSheet isOpen title={t('options.title')} subtitle={itemTitle} onClose={onClose}>
      <RowGroup>
        <ContentRow
          artId="scripture"
          title={t('options.text')}
          detail={t(isStored ? 'labels.saved' : 'options.textDetail')}
          trailing={isStored ? <Icon name="cloud-done" size={24} color="success" /> : undefined}
          onPress={isStored ? undefined : () => selectContent('text')}
        />
        <ContentRow
          artId="bell"
          title={t('options.textAndAudio')}
          detail={appendSize(t('options.textAndAudioDetail'), bytes)}
          onPress={() => selectContent('textAndAudio')}
        />
      </RowGroup>
    </OptionsSheet>
  );
}
