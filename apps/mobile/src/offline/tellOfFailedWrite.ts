import { showToast } from '@cratefold/ui';

import { DEVICE_WRITE_FAILED } from './DeviceStore';

export function tellOfFailedWrite(): void {
  showToast(DEVICE_WRITE_FAILED, { tone: 'danger' });
}
