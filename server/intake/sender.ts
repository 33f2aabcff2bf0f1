import { type AnnouncementRow, type MessageKind, type NoticeDetails } from '../database/tables';

/** One revision of a notice. Every attempt to send it says the same. */
export interface Message {
  kind: MessageKind;
  departmentId: string;
  reference: string;
  revision: number;
  /** Tells a cancel's two causes apart. */
  state: AnnouncementRow['state'];
  createdAt: Date;
  expectedAt: Date;
  details: NoticeDetails;
}

/** `code` is the protocol's own. Its text is dropped, since it may quote the patient. */
export interface Answer {
  accepted: boolean;
  code: string;
}

/** A link to one hospital's system, used for one message at a time. */
export interface Sender {
  /** Rejects if the hospital neither accepts nor refuses the message. */
  send(message: Message, deadline: AbortSignal): Promise<Answer>;
  /** Rejects if the hospital is out of reach whatever the message. */
  probe(deadline: AbortSignal): Promise<void>;
  close(): void;
}

export class LinkError extends Error {
  constructor(readonly code: string) {
    super(code);
  }
}
