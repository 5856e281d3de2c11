import type { Generated } from "kysely";

export type SiteTables = {
  sites: {
    id: Generated<string>;
    org_id: string;
    name: string;
    lat: number | null;
    lng: number | null;
    archived: Generated<boolean>;
  };
};
