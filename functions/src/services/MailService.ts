export interface Mail {
  to: string;
  subject: string;
  /** Plain text. */
  text: string;
  /** The same for every attempt at one mail, so the service can drop repeats. */
  idempotencyKey: string;
}

export interface MailService {
  send(mail: Mail): Promise<void>;
}
