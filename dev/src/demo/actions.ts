import { randomUUID } from "node:crypto";
import { dateOfDay, dayAt } from "./moments";
import type { DemoSite } from "./sites";
import type { DemoMember } from "./team";
import { approve, pickPhoto, submit, type Demo } from "./work";

const DAYS_ALLOWED = 3;

type Finding = {
  day: number;
  site: DemoSite;
  check: string;
  title: string;
  owner: DemoMember;
};
type Raised = { path: string; owner: DemoMember };

/** One corrective action is verified, one waits to be, one was reopened, and one is overdue. */
export async function seedActions(demo: Demo): Promise<void> {
  const { sites, team } = demo;

  const tie = await raise(demo, {
    day: -12,
    site: sites.mill,
    check: "ties",
    title: "Refit the tie at the third lift",
    owner: team.tom,
  });
  await complete(demo, tie, dayAt(-11, "09:20"), "Refitted and pull-tested.");
  await team.supervisor.post(
    `${tie.path}/verify`,
    { revision: 2 },
    dayAt(-11, "13:05"),
  );

  const board = await raise(demo, {
    day: -4,
    site: sites.viaduct,
    check: "boards",
    title: "Replace the split board",
    owner: team.tom,
  });
  await complete(
    demo,
    board,
    dayAt(-1, "10:40"),
    "Fitted a new board, and checked the rest of the lift.",
  );

  const platform = await raise(demo, {
    day: -3,
    site: sites.school,
    check: "loading",
    title: "Clear the blocks and offcuts from the platform",
    owner: team.operator,
  });
  await complete(demo, platform, dayAt(-2, "14:15"), "Cleared the top lift.");
  await team.supervisor.post(
    `${platform.path}/reopen`,
    { revision: 2, comment: "The lift below is blocked too. Please clear it." },
    dayAt(-1, "08:50"),
  );

  await raise(demo, {
    day: -9,
    site: sites.quays,
    check: "access",
    title: "Fit a new spring to the ladder gate",
    owner: team.operator,
  });
}

async function raise(
  demo: Demo,
  { day, site, check, title, owner }: Finding,
): Promise<Raised> {
  const id = randomUUID();
  const duty = { form: demo.forms.scaffold, site, operator: demo.team.marta };
  const due_on = dateOfDay(day + DAYS_ALLOWED);
  const sent = await submit(demo, duty, dayAt(day, "10:14"), {
    [check]: { id, title, owner_id: owner.id, due_on, priority: "high" },
  });
  await approve(demo, sent, dayAt(day, "12:31"));
  return { path: `/actions/${id}`, owner };
}

async function complete(
  demo: Demo,
  { path, owner }: Raised,
  at: Date,
  note: string,
): Promise<void> {
  const { file, declared } = pickPhoto(demo, "scaffold");
  await owner.post(
    `${path}/complete`,
    { id: randomUUID(), revision: 1, note, photos: [declared] },
    at,
  );
  await owner.put(`/media/${declared.id}`, file, at);
}
