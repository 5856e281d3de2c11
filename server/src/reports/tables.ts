import type {
  Report,
  ReportFilter,
  ReportFormat,
} from "@fieldwork/core/api/reports";
import type { Generated, JSONColumnType, Selectable } from "kysely";

export type ReportTables = {
  reports: {
    id: string;
    org_id: string;
    template_id: string;
    created_by: string;
    created_at: string;
    /** As it was when the report was asked for, like the names in `filter_text`. */
    template_name: string;
    title: string;
    format: ReportFormat;
    filter: JSONColumnType<ReportFilter>;
    filter_text: string;
    fields: string[];
    submission_count: number;
    file_key: string;
    state: Generated<Report["state"]>;
    progress: Generated<number>;
    /** How often making it was begun. */
    attempts: Generated<number>;
    failure: string | null;
    bytes: number | null;
  };
  report_layouts: {
    id: Generated<string>;
    org_id: string;
    template_id: string;
    title: string;
    fields: string[];
  };
};

export type ReportRow = Selectable<ReportTables["reports"]>;

/** What is settled about a report before it is made. */
export type ReportOrder = Omit<
  ReportRow,
  "created_by" | "state" | "progress" | "attempts" | "failure" | "bytes"
>;
