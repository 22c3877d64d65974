import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { Verse } from '@/catalog';
import {
  ActionBar,
  ActionButton,
  ConfirmationSheet,
  navigateBack,
  ScreenScrollView,
  TextField,
  useLeaveConfirmation,
  VerseCard,
} from '@/components';
import { MAX_NOTE_LENGTH, type Bookmark } from '@/database/bookmark-repository';
import type { VersePosition } from '@/database/reading-progress-repository';
import { spacing } from '@/styles/theme';

import { useBookmarkActions } from './use-bookmarks';
import { VersePreview } from './verse-preview';

interface NoteFormProps {
  position: VersePosition;
  verse: Verse | undefined;
  /** Without one, saving creates a bookmark at `position`. */
  bookmark: Bookmark | undefined;
}

export function NoteForm({ position, verse, bookmark }: NoteFormProps) {
  const { t } = useTranslation(['library', 'common']);
  const { saveNote } = useBookmarkActions();
  const storedNote = bookmark?.note ?? '';
  const [draft, setDraft] = useState(storedNote);
  const [status, setStatus] = useState<'editing' | 'saving' | 'saved'>('editing');
  const note = draft.trim();
  const lengths = { length: Array.from(note).length, maxLength: MAX_NOTE_LENGTH };
  const isTooLong = lengths.length > MAX_NOTE_LENGTH;
  const leaveConfirmation = useLeaveConfirmation(status !== 'saved' && note !== storedNote.trim());

  // The screen can close only after the render that disables the leave confirmation.
  useEffect(() => {
    if (status === 'saved') navigateBack();
  }, [status]);

  async function submitNote() {
    // The keyboard would cover the toast of a failure.
    Keyboard.dismiss();
    setStatus('saving');
    setStatus((await saveNote(position, bookmark, note)) ? 'saved' : 'editing');
  }

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <TextField
          label={t('note.label')}
          placeholder={t('note.placeholder')}
          multiline
          autoFocus
          value={draft}
          onChangeText={setDraft}
          hint={t('note.length', lengths)}
          error={isTooLong ? t('note.tooLong', lengths) : undefined}
        />
        {verse && (
          <VerseCard>
            <VersePreview verse={verse} />
          </VerseCard>
        )}
      </ScreenScrollView>
      <ActionBar>
        <ActionButton
          label={t('common:save')}
          disabled={isTooLong}
          isBusy={status !== 'editing'}
          onPress={submitNote}
          style={styles.action}
        />
      </ActionBar>
      <ConfirmationSheet
        {...leaveConfirmation}
        title={t('note.discardTitle')}
        message={t('note.discardMessage')}
        cancelLabel={t('note.keepWriting')}
        confirmLabel={t('note.discard')}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm }, action: { flex: 1 } });
