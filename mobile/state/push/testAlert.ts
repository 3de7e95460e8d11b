import type { TestAlertReply } from '@storm-alert/domain';

import { Refusal } from '../../core/api/request.ts';
import { withCheckIn } from '../../core/stored/edits.ts';
import { commit, deviceApi, syncFault } from '../device/sync.ts';

export type TestResult = TestAlertReply['outcome'] | 'limited' | 'serverFault' | 'unreached';

function causeOf(error: unknown): TestResult {
  if (!(error instanceof Refusal)) return 'unreached';
  return error.status === 429 ? 'limited' : 'serverFault';
}

/** Never rejects. */
export async function sendTestAlert(): Promise<TestResult> {
  // The server must hold the token and the delivery mode that are on the screen.
  await commit(withCheckIn);
  const fault = syncFault.getState();
  return fault ? causeOf(fault) : deviceApi.sendTestAlert().catch(causeOf);
}
