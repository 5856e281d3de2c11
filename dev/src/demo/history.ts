import { dayAt, minutesAfter } from "./moments";
import { approve, assign, submit, type Demo, type Duty } from "./work";

const HISTORY_DAYS = 90;
/** The last two days belong to `seedThisWeek`. */
const LATEST_DAY = -3;
const DUE_TIME = "14:00";

type Routine = Duty & {
  everyDays: number;
  assigned?: boolean;
  extras?: number;
};

function routinesOf({ forms, sites, team }: Demo): Routine[] {
  const scaffold = {
    form: forms.scaffold,
    everyDays: 7,
    assigned: true,
    extras: 4,
  };
  const forklift = { form: forms.forklift, everyDays: 4 };
  const incident = { form: forms.incident, everyDays: 45, extras: 2 };
  return [
    { ...scaffold, site: sites.quays, operator: team.operator },
    { ...scaffold, site: sites.mill, operator: team.marta },
    { ...scaffold, site: sites.school, operator: team.tom },
    { ...scaffold, site: sites.viaduct, operator: team.marta },
    { ...forklift, site: sites.depot, operator: team.operator },
    { ...forklift, site: sites.docks, operator: team.tom },
    { ...incident, site: sites.mill, operator: team.marta },
    { ...incident, site: sites.viaduct, operator: team.operator },
    ...Object.values(sites).flatMap((site) => [
      {
        form: forms.extinguishers,
        everyDays: 30,
        assigned: true,
        site,
        operator: team.tom,
      },
      { form: forms.audit, everyDays: 30, site, operator: team.founder },
    ]),
  ];
}

/** Three months of approved work. */
export async function seedHistory(demo: Demo): Promise<void> {
  for (const routine of routinesOf(demo)) {
    const latest = LATEST_DAY - demo.dice.whole(0, routine.everyDays - 1);
    for (let day = latest; day >= -HISTORY_DAYS; day -= routine.everyDays)
      await carryOut(demo, routine, day);
    await carryOutExtras(demo, routine);
  }
}

/** Unplanned visits, as after a storm. They grow more common as the crew takes to the app. */
async function carryOutExtras(demo: Demo, routine: Routine): Promise<void> {
  const anyDay = (): number => demo.dice.whole(-HISTORY_DAYS, LATEST_DAY);
  for (let done = 0; done < (routine.extras ?? 0); done += 1) {
    const day = Math.max(anyDay(), anyDay());
    await carryOut(demo, { ...routine, assigned: false }, day);
  }
}

async function carryOut(
  demo: Demo,
  routine: Routine,
  day: number,
): Promise<void> {
  const dueAt = dayAt(day, DUE_TIME);
  const duty = routine.assigned ? await assign(demo, routine, dueAt) : routine;
  // About one in seven is late.
  const submittedAt = minutesAfter(dueAt, demo.dice.whole(-360, 60));
  const sent = await submit(demo, duty, submittedAt);
  await approve(
    demo,
    sent,
    minutesAfter(submittedAt, demo.dice.whole(20, 180)),
  );
}
