import { listAudioFiles } from '@/catalog/audio-files';
import type { AudioFile, Entity, LocalizedText } from '@/catalog/types';

import { calculateMd5 } from './fake-files';

/** A clip lasts this long for each line of its text. */
export const LINE_DURATION_MS = 2000;

/** The text of each clip in the export. */
const originalTextsByName = new Map<string, string>();

export function createClipBody(path: string): Buffer {
  return Buffer.from(`Synthetic audio of ${path}`.padEnd(200, '.'));
}

/** As on the real host, a changed text gets a new path. */
function createAudioFile(name: string, text: string): AudioFile {
  if (!originalTextsByName.has(name)) originalTextsByName.set(name, text);
  const suffix = originalTextsByName.get(name) === text ? '' : `.${calculateMd5(text).slice(0, 8)}`;
  const path = `/audio/${name}${suffix}.mp3`;
  const body = createClipBody(path);
  return {
    path,
    bytes: body.length,
    md5: calculateMd5(body),
    durationMs: text.split('\n').length * LINE_DURATION_MS,
    audioSource: 'espeak',
  };
}

/**
 * Sets the audio fields that `catalog publish` would. Under /audio/, before `.mp3`, the names are
 * `MANTRA`, `POOJA.STEP.LANGUAGE`, `HAVAN.STEP.title.LANGUAGE`, `POOJA.purpose`,
 * `TEXT.CHAPTER.VERSE` and `KATHA.CHAPTER.PARAGRAPH.LANGUAGE`.
 */
export function attachAudio(entity: Entity) {
  const audioFiles: AudioFile[] = [];
  function addClip(name: string, text: string): string {
    const audioFile = createAudioFile(name, text);
    audioFiles.push(audioFile);
    return audioFile.path;
  }
  const addProseClips = (name: string, { hi, en }: LocalizedText) => ({
    hi: addClip(`${name}.hi`, hi),
    en: addClip(`${name}.en`, en),
  });
  const addVerseClip = (name: string, original: string) => ({
    audioUrl: addClip(name, original),
    lineOffsetsMs: original.split('\n').map((_, lineIndex) => lineIndex * LINE_DURATION_MS),
  });

  if ('original' in entity) {
    Object.assign(entity, addVerseClip(entity.id, entity.original), { audioFiles });
  } else if ('steps' in entity) {
    for (const step of entity.steps) {
      const name = `${entity.id}.${step.id}`;
      step.audio = addProseClips(name, step.instruction);
      if (entity.category === 'havan') step.titleAudio = addProseClips(`${name}.title`, step.title);
    }
    const purpose = entity.sankalpPurpose;
    if (purpose) purpose.audioUrl = addClip(`${entity.id}.purpose`, purpose.original);
    entity.audioFiles = listAudioFiles([{ audioFiles }, ...entity.mantras]);
  } else if ('chapters' in entity) {
    for (const chapter of entity.chapters) {
      for (const verse of chapter.verses) {
        const name = `${entity.id}.${chapter.number}.${verse.number}`;
        const paragraph = { hi: verse.original, en: verse.translations.simple.en };
        if (entity.category === 'katha') verse.audio = addProseClips(name, paragraph);
        else Object.assign(verse, addVerseClip(name, verse.original));
      }
    }
    entity.audioFiles = audioFiles;
  }
}
