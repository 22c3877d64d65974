import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Screen, ScreenHeader } from '@/components';

import { parseNumberParameter } from '../routes';
import { useReferencedVerse } from '../use-referenced-verse';
import { BookmarksError } from './bookmarks-error';
import { NoteForm } from './note-form';
import { useBookmarks } from './use-bookmarks';

export function NoteScreen() {
  const { t } = useTranslation('library');
  const parameters = useLocalSearchParams<{
    id: string;
    chapter?: string;
    verse?: string;
    bookmarkId?: string;
  }>();
  const position = {
    textId: parameters.id,
    chapter: parseNumberParameter(parameters.chapter) ?? 1,
    verse: parseNumberParameter(parameters.verse) ?? 1,
  };
  const { verse, reference } = useReferencedVerse(position);
  const { data: bookmarks, isError, refetch } = useBookmarks();

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScreenHeader title={t('note.title')} subtitle={reference} />
        {isError && <BookmarksError onRetry={refetch} />}
        {bookmarks && (
          <NoteForm
            position={position}
            verse={verse}
            bookmark={bookmarks.find(({ id }) => id === parameters.bookmarkId)}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
