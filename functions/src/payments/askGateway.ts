import * as logger from 'firebase-functions/logger';
import { Refused } from '../../../domain/refusals';

/** Waits for the gateway's answer. Its failure is logged, and becomes one that the app can word. */
export async function askGateway<Answer>(call: Promise<Answer>): Promise<Answer> {
  try {
    return await call;
  } catch (error) {
    logger.warn('The payment gateway failed', error);
    throw new Refused('gateway_unreachable');
  }
}
