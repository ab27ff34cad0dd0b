import { OperatorRefusal, OperatorSilence } from '../../operators/seller';
import { Refusal } from '../../refusal';
import type { StorageLog } from '../../storage/database';

/** For a call that changes nothing, made while the traveller waits: its failure becomes their reply. */
export async function askOperator<Answer>(
  log: StorageLog,
  operatorName: string,
  refusalCode: string,
  call: () => Promise<Answer>,
): Promise<Answer> {
  try {
    return await call();
  } catch (error) {
    if (error instanceof OperatorRefusal) {
      throw new Refusal(409, { code: refusalCode, message: `${operatorName}: ${error.message}` });
    }
    if (!(error instanceof OperatorSilence)) throw error;
    log.warn({ reason: error.message }, 'an operator could not be asked');
    const message = `${operatorName} can’t be reached just now. Nothing has changed. Try again in a moment.`;
    throw new Refusal(503, { code: 'operator_unavailable', message });
  }
}
