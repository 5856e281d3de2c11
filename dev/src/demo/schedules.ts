import type { Repeat } from "@fieldwork/core/api/schedules";
import { dateOfDay } from "./moments";
import { assignmentOf, type Demo, type Duty } from "./work";

/** One schedule of each kind, from tomorrow on. */
export async function seedSchedules({
  forms,
  sites,
  team,
}: Demo): Promise<void> {
  async function schedule(
    duty: Duty,
    due_time: string,
    repeat: Repeat,
  ): Promise<void> {
    const starts_on = dateOfDay(1);
    await team.supervisor.post("/schedules", {
      ...assignmentOf(duty),
      repeat,
      starts_on,
      due_time,
    });
  }

  await schedule(
    { form: forms.forklift, site: sites.docks, operator: team.tom },
    "08:00",
    { kind: "daily", every: 1 },
  );
  await schedule(
    { form: forms.scaffold, site: sites.quays, operator: team.operator },
    "14:00",
    { kind: "weekly", every: 1, weekdays: ["MO"] },
  );
  await schedule(
    { form: forms.audit, site: sites.mill, operator: team.founder },
    "16:00",
    { kind: "monthly", every: 1, day: 15 },
  );
  await schedule(
    { form: forms.extinguishers, site: sites.depot, operator: team.marta },
    "16:00",
    { kind: "after_done", every: 30 },
  );
}
