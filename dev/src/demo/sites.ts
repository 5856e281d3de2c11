import { site } from "@fieldwork/core/api/sites";
import type { DemoMember } from "./team";

export type DemoSite = {
  id: string;
  name: string;
  lat: number;
  lng: number;
  manager: string;
  /** How often checks fail here, where 1 is usual. */
  trouble: number;
};

export type Sites = Record<
  "quays" | "mill" | "school" | "viaduct" | "depot" | "docks",
  DemoSite
>;

export async function seedSites(supervisor: DemoMember): Promise<Sites> {
  async function add(details: Omit<DemoSite, "id">): Promise<DemoSite> {
    const { name, lat, lng } = details;
    const { id } = site.parse(
      await supervisor.post("/sites", { name, lat, lng }),
    );
    return { ...details, id };
  }

  return {
    quays: await add({
      name: "Quayside Tower",
      lat: 53.4723,
      lng: -2.2931,
      manager: "Gareth Pryce",
      trouble: 0.8,
    }),
    mill: await add({
      name: "Ancoats Mill",
      lat: 53.4846,
      lng: -2.2268,
      manager: "Helen Duckworth",
      trouble: 1.8,
    }),
    school: await add({
      name: "Bolton Academy",
      lat: 53.5812,
      lng: -2.4391,
      manager: "Imran Patel",
      trouble: 0.5,
    }),
    viaduct: await add({
      name: "Stockport Viaduct",
      lat: 53.4094,
      lng: -2.1661,
      manager: "Colin Reeve",
      trouble: 1.2,
    }),
    depot: await add({
      name: "Trafford Depot",
      lat: 53.4662,
      lng: -2.3215,
      manager: "Joy Adeyemi",
      trouble: 1,
    }),
    docks: await add({
      name: "Liverpool Dock Store",
      lat: 53.4251,
      lng: -2.9982,
      manager: "Peter Lam",
      trouble: 1.3,
    }),
  };
}
