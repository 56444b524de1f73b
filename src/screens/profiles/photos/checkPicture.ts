import * as v from 'valibot';
import { pictureFile } from '../../../../domain/actions/photos';
import { refusalOfRule, Refused } from '../../../../domain/refusals';

/** Refuses at once what the server would refuse by its size or kind, so it is never sent. */
export function checkPicture(base64: string): string {
  const { issues } = v.safeParse(pictureFile, base64, { abortEarly: true });
  if (!issues) return base64;
  const refusal = refusalOfRule(issues[0].message);
  throw new Refused(refusal.code, refusal);
}
