export interface Sms {
  /** In E.164 form. */
  to: string;
  text: string;
}

export interface SmsService {
  send(sms: Sms): Promise<void>;
}
