import { failedWith, type Api, type WaitListener } from '@rotorbook/client';
import { REPORT_FAILED, type ReportRequest } from '@rotorbook/domain';

import { reportFailure } from '@/services/crashReports';
import { deliverFile } from '@/services/downloads';
import { haptic } from '@/services/haptics';
import { syncNow } from '@/store/logbookActions';
import { showToast } from '@/store/toastStore';

/** Rejects with the cause where the pilot can do something about it. */
export async function generateReport(
  api: Api,
  request: ReportRequest,
  onWait: WaitListener,
): Promise<void> {
  try {
    // The server draws from its own records, which must first match the screen's.
    await syncNow();
    const { url, filename } = await api.reports.generate(request, onWait);
    const content = await api.reports.download(url);
    haptic('success');
    const delivery = await deliverFile({ filename, type: 'pdf', content });
    if (delivery === 'saved') showToast('Report downloaded');
  } catch (error) {
    reportFailure(error, 'report');
    throw failedWith(error, 'offline', 'refused') ? error : new Error(REPORT_FAILED);
  }
}
