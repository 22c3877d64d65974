import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeityLookup, type Verse } from '@/catalog';
import { ActionButton, OptionsSheet, showToast } from '@/components';
import type { VersePosition } from '@/database/reading-progress-repository';
import { useLanguage } from '@/locales/use-language';
import { chooseMeaningText, getVerseMeaning, isProse } from '@/scripture';
import { usePlatform } from '@/services/services-context';
import { useFileSharing } from '@/sharing';
import { useSetting } from '@/store/use-settings';
import { FontScaleContext } from '@/styles/theme-context';

import { useReferencedVerse } from '../use-referenced-verse';
import { VerseImage } from './verse-image';

interface ShareSheetProps {
  position: VersePosition;
  verse: Verse;
  onClose(): void;
}

/** Previews the image of a verse, and shares it. Open while it is mounted. */
export function ShareSheet({ position, verse, onClose }: ShareSheetProps) {
  const { t } = useTranslation(['library', 'common']);
  const { captureView, files, sharing } = usePlatform();
  const { shareFile, isSharing } = useFileSharing();
  const { item, reference } = useReferencedVerse(position);
  const { emblemId } = useDeityLookup()(item?.deity);
  const meaning = chooseMeaningText(
    getVerseMeaning(verse, useSetting('translationId')),
    useLanguage(),
  );
  const original = isProse(verse) ? undefined : verse.original;
  const imageRef = useRef<View>(null);

  function shareImage() {
    const image = imageRef.current;
    if (!image) return;
    shareFile({
      fileName: `${position.textId}-${position.chapter}-${position.verse}.png`,
      mimeType: 'image/png',
      writeFile: async (path) => files.writeBase64(path, await captureView(image)),
    });
  }

  function shareText() {
    sharing
      .shareText([original, meaning.text, reference].filter(Boolean).join('\n\n'))
      .catch(() => showToast({ message: t('common:shareFailed') }));
  }

  return (
    <OptionsSheet isOpen onClose={onClose} title={t('share.title')}>
      {/* The image is the same whatever the sender's text size. */}
      <FontScaleContext value={1}>
        <VerseImage
          ref={imageRef}
          gradient={item?.category === 'gita' ? 'teal' : 'maroon'}
          artId={emblemId}
          original={original}
          meaning={meaning.text}
          reference={reference}
        />
      </FontScaleContext>
      <View>
        <ActionButton
          icon="image-outline"
          label={t('share.image')}
          isBusy={isSharing}
          onPress={shareImage}
        />
        <ActionButton variant="text" label={t('share.text')} onPress={shareText} />
      </View>
    </OptionsSheet>
  );
}
