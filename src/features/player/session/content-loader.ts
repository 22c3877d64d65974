import { listTextIds } from '../rules/rite';
import { listRiteAudioFiles } from '../rules/segment-cues';
import { getGuidance, type SessionContext } from './session-context';

/** Fetches the rite's texts and clips ahead, so that a dropped connection does not stop it. */
export function createContentLoader({ services, getState, dispatchAction }: SessionContext) {
  const { catalog, downloads, settingsStore } = services;
  let abortController: AbortController | undefined;

  async function loadText(textId: string, signal: AbortSignal) {
    if (getState().texts[textId]) return;
    dispatchAction({ type: 'setText', textId, text: undefined });
    const text = await catalog.loadText(textId).catch(() => null);
    if (!signal.aborted) dispatchAction({ type: 'setText', textId, text });
  }

  function abortLoading() {
    abortController?.abort();
  }

  /** Replaces the previous run, and fetches only what is missing. Never rejects. */
  async function loadContent() {
    abortLoading();
    abortController = new AbortController();
    const { signal } = abortController;
    await Promise.all(listTextIds(getState().rite).map((textId) => loadText(textId, signal)));
    const { language } = getGuidance(settingsStore.getState().settings);
    await downloads.prefetchClips(listRiteAudioFiles(getState(), language), signal);
  }

  return { abortLoading, loadContent };
}
