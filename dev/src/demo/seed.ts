import type { Parts } from "@fieldwork/server/parts";
import { createDice } from "../dice";
import { drawAlbum } from "./album";
import { openBackdatedApi } from "./backdated-api";
import { seedForms } from "./forms";
import { seedHistory } from "./history";
import { PEOPLE } from "./people";
import { seedReports } from "./reports";
import { seedSchedules } from "./schedules";
import { seedSites } from "./sites";
import { giveRealAddresses, seedTeam } from "./team";
import { seedThisWeek } from "./this-week";

const DICE_SEED = 7;

export async function hasDemo({ db }: Parts): Promise<boolean> {
  const founder = await db
    .selectFrom("members")
    .select("id")
    .where("email", "=", PEOPLE.founder.email)
    .executeTakeFirst();
  return founder !== undefined;
}

/**
 * Builds the demo organization through the real API, so it obeys every rule.
 * Its members get their addresses last, in one transaction: nobody can sign in
 * to an organization that was cut short, and the next start builds a new one.
 */
export async function seedDemo(parts: Parts): Promise<void> {
  const api = await openBackdatedApi(parts);
  try {
    const dice = createDice(DICE_SEED);
    const team = await seedTeam(parts, api);
    const demo = {
      dice,
      team,
      album: await drawAlbum(dice),
      sites: await seedSites(team.supervisor),
      forms: await seedForms(team.designer),
    };
    await seedHistory(demo);
    await seedThisWeek(demo);
    await seedSchedules(demo);
    await seedReports(parts, demo);
    await giveRealAddresses(parts, team);
  } finally {
    await api.close();
  }
}
