import { ok, publish } from "../../../../core/test/people";
import { FIELDS } from "../../../../mobile/test/steps/fieldwork";
import { mortalPhoneOf } from "../mortal-phone";

/** A supervisor, one form, and two operators with a task each. The first has two phones. */
export async function newWorld(stage, count) {
  const { server } = stage;
  server.clock.aheadMs = 0;
  server.logLines.length = 0;
  const { supervisor, operators } = await stage.newTeam();
  const { template_id } = await publish(supervisor, FIELDS);

  const world = {
    ...stage,
    supervisor,
    operators,
    templateId: template_id,
    phones: [],
    // These are in the order in which they were made, so that a seed picks the same ones again.
    taskIds: [],
    submissionIds: [],
    actionIds: [],
    /** Each piece of work has a note of its own. This has the hashes of its photos. */
    photosOf: new Map(),
    /** The notes of all work that an app has called saved. */
    saved: new Set(),
    startedTaskIds: new Set(),
    reassignedTaskIds: new Set(),
    count,
  };
  for (const operator of operators) await assignTask(world, operator);
  for (const user of [...operators, await stage.signIn(operators[0])]) {
    const phone = await mortalPhoneOf(user, server);
    world.phones.push(
      Object.assign(phone, { user, users: new Map([[user.id, user]]) }),
    );
  }
  return world;
}

export async function assignTask(world, operator) {
  const task = await ok(
    world.supervisor.post("/tasks", {
      template_id: world.templateId,
      assignee_id: operator.id,
      due_at: "2099-03-01T16:00:00Z",
      site_label: "North yard",
    }),
  );
  world.taskIds.push(task.id);
}

/** Launches a killed app, and signs its user in if nobody is. */
export async function revive(world, phone) {
  if (phone.isKilled()) await phone.launch();
  if (phone.session) return;
  phone.users.set(phone.user.id, phone.user);
  await phone.runtime.signIn((await world.signIn(phone.user)).signIn);
}

export async function handTo(world, phone, user) {
  await phone.runtime.signOut();
  phone.user = user;
  await revive(world, phone);
}

export async function listed(member, path) {
  return (await ok(member.get(path))).items;
}

export function inOrderOf(ids, items) {
  return ids.flatMap((id) => items.filter((item) => item.id === id));
}
