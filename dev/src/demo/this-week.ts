import { randomUUID } from "node:crypto";
import { seedActions } from "./actions";
import { dateOfDay, dayAt, minutesAfter } from "./moments";
import { approve, assign, correct, sendBack, submit, type Demo } from "./work";

/** Work in every state. The founder and the operator each have some, so both have a full Home. */
export async function seedThisWeek(demo: Demo): Promise<void> {
  await seedTasksToDo(demo);
  await seedReturnedWork(demo);
  await seedCorrectedWork(demo);
  await seedWorkToReview(demo);
  await seedActions(demo);
}

async function seedTasksToDo(demo: Demo): Promise<void> {
  const { scaffold, extinguishers, audit } = demo.forms;
  const { quays, mill, school, viaduct, docks } = demo.sites;
  const { founder, operator, supervisor, tom } = demo.team;

  await assign(
    demo,
    { form: extinguishers, site: mill, operator },
    dayAt(-1, "16:00"),
  );
  await assign(
    demo,
    { form: audit, site: viaduct, operator: founder },
    dayAt(-2, "16:00"),
  );
  await assign(
    demo,
    { form: scaffold, site: quays, operator: founder },
    dayAt(1, "10:00"),
  );

  const started = await assign(
    demo,
    { form: scaffold, site: school, operator },
    dayAt(1, "12:00"),
  );
  await operator.post(`/tasks/${started.taskId}/start`);

  const cancelled = await assign(
    demo,
    { form: scaffold, site: docks, operator: tom },
    dayAt(2, "12:00"),
  );
  await supervisor.post(`/tasks/${cancelled.taskId}/cancel`);
}

async function seedReturnedWork(demo: Demo): Promise<void> {
  const { forms, sites, team } = demo;

  const check = await assign(
    demo,
    { form: forms.forklift, site: sites.depot, operator: team.operator },
    dayAt(-1, "09:00"),
  );
  const checked = await submit(demo, check, dayAt(-1, "08:12"));
  await sendBack(
    demo,
    checked,
    dayAt(-1, "11:47"),
    "The hours do not match the service log. Please read the meter again.",
  );

  const round = await assign(
    demo,
    { form: forms.extinguishers, site: sites.quays, operator: team.founder },
    dayAt(-2, "15:00"),
  );
  const walked = await submit(demo, round, dayAt(-2, "13:35"));
  await sendBack(
    demo,
    walked,
    dayAt(-1, "09:18"),
    "Please add the new extinguisher in the canteen.",
  );
}

async function seedCorrectedWork(demo: Demo): Promise<void> {
  const { forms, sites, team } = demo;

  const first = await submit(
    demo,
    { form: forms.scaffold, site: sites.viaduct, operator: team.operator },
    dayAt(-2, "09:41"),
  );
  await sendBack(
    demo,
    first,
    dayAt(-2, "11:26"),
    "Please measure the rail at its lowest point, on the new west return.",
  );
  const second = await correct(first, dayAt(-2, "14:09"), {
    scaffold_id: "SC-05 west return",
    rail_height: 962,
  });
  await approve(demo, second, dayAt(-2, "15:52"));
}

async function seedWorkToReview(demo: Demo): Promise<void> {
  const { forms, sites, team } = demo;
  const now = new Date();

  await submit(
    demo,
    { form: forms.incident, site: sites.depot, operator: team.operator },
    dayAt(-1, "14:33"),
  );
  await submit(
    demo,
    { form: forms.forklift, site: sites.docks, operator: team.tom },
    minutesAfter(now, -170),
    {
      warnings: {
        id: randomUUID(),
        title: "Replace the reversing alarm",
        owner_id: team.founder.id,
        due_on: dateOfDay(3),
        priority: "medium",
      },
    },
  );

  const inspection = await assign(
    demo,
    { form: forms.scaffold, site: sites.mill, operator: team.marta },
    dayAt(1, "14:00"),
  );
  await submit(demo, inspection, minutesAfter(now, -25), {
    guard_rails: {
      id: randomUUID(),
      title: "Fit a toe board above the entrance",
      owner_id: team.operator.id,
      due_on: dateOfDay(1),
      priority: "high",
    },
  });
}
