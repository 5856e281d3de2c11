import {
  report as reportSchema,
  REPORT_MIMES,
} from "@fieldwork/core/api/reports";
import type { Session } from "../../account/session";

const POLL_MS = 400;

/**
 * Opens the share sheet on a report once it is ready, unless it is no longer
 * wanted by then. It always reads the report anew, since a link soon expires.
 */
export async function shareReport(
  { api, device }: Session,
  reportId: string,
  isWanted = (): boolean => true,
): Promise<void> {
  for (;;) {
    const { url, file_name, format, failure } = await api.get(
      `/reports/${reportId}`,
      reportSchema,
    );
    if (!isWanted()) return;
    if (failure) throw new Error(failure);
    if (url)
      return device.otherApps.shareFile({
        url,
        name: file_name,
        mime: REPORT_MIMES[format],
      });
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
}
