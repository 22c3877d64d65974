import type { AudioEvent } from '@/platform/platform-services';

import { EventSource } from './event-source';

export class FakeAudio extends EventSource<AudioEvent> {}
