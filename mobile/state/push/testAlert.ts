import type { TestAlertReply } from '@storm-alert/domain';

import { Refusal } from '../../core/api/request.ts';
import { withDeviceQueued } from '../../core/stored/edits.ts';
import { syncStateOf } from '../../core/stored/outbox.ts';
import { DEVICE } from '../../core/stored/schema.ts';
import { useStored } from '../device/stored.ts';
import { deviceApi, sync } from '../device/sync.ts';

export type TestResult = TestAlertReply['outcome'] | 'limited' | 'unreached';

/** Never rejects. */
export async function sendTestAlert(): Promise<TestResult> {
  // The server must hold the token and the delivery mode that are on the screen.
  useStored.setState(withDeviceQueued);
  await sync();
  if (syncStateOf(useStored.getState().outbox, DEVICE) !== 'synced') return 'unreached';
  try {
    return await deviceApi.sendTestAlert();
  } catch (error) {
    return error instanceof Refusal && error.status === 429 ? 'limited' : 'unreached';
  }
}
