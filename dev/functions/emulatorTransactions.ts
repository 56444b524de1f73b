import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

/**
 * The SDK retries a transaction that Firestore reports as expired. The emulator words that error
 * differently, so a transaction that loses a lock conflict during a read would fail without a retry.
 */
export function enableTransactionRetries(firestore: Firestore): void {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (update, options) =>
    runTransaction(transaction => update(transaction).catch(rethrowAsRetryable), options);
}

function rethrowAsRetryable(error: Error): never {
  const hasExpired = error.message.includes('Transaction is invalid or closed');
  throw hasExpired ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}
