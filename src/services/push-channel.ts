import { type AnnouncementStatus } from '@balise/contract/announcement';

/** Events may come late, twice, out of order or never: polling goes on beside them. */
export interface PushChannel {
  register(): Promise<string | null>;
  onEvent(handler: (status: AnnouncementStatus) => void): () => void;
  unregister(): Promise<void>;
}
