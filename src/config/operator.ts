/** What the operator of this copy of Bunting has set. */
export interface OperatorSettings {
  termsUrl: string;
  privacyUrl: string;
  supportEmail: string;
}
