import fc from "fast-check";
import { StorageFullError } from "../../../../mobile/src/device/storage";
import {
  outboxOf,
  settle,
  sync,
} from "../../../../mobile/test/steps/fieldwork";
import { Killed } from "../mortal-phone";
import { checkOutbox, checkPhone, checkServer } from "./checks";
import { FAULTS } from "./faults";
import { OPERATOR_MOVES, submitDrafts } from "./operator-moves";
import { SUPERVISOR_MOVES } from "./supervisor-moves";
import { handTo, newWorld, revive } from "./world";

/** One of a table's names. Those that others build on come up more often. */
function nameFrom(table, ...favoured) {
  return fc.oneof(
    fc.constantFrom(...favoured),
    fc.constantFrom(...Object.keys(table)),
  );
}

/** In a turn a phone's signal may change, the supervisor moves, and the operator moves into a fault. */
const TURN = fc.record({
  phone: fc.nat(2),
  signal: fc.option(fc.constantFrom("wifi", "cellular", "offline"), {
    freq: 2,
  }),
  supervisor: nameFrom(
    SUPERVISOR_MOVES,
    "returns a submission",
    "approves a submission",
  ),
  operator: nameFrom(
    OPERATOR_MOVES,
    "submits a form",
    "corrects a returned submission",
    "completes an action",
  ),
  fault: fc.option(fc.constantFrom(...Object.keys(FAULTS))),
  choices: fc.noShrink(fc.integer()),
});
const TURNS = fc.array(TURN, { maxLength: 30, size: "max" });

/**
 * Plays the turns that this seed stands for, and tells `count` what happens. If a
 * check fails it throws with the turns or, with `shrink`, the fewest that still fail.
 */
export function simulate(
  stage,
  seed,
  { count = () => {}, shrink = false } = {},
) {
  return fc.assert(
    fc.asyncProperty(TURNS, (turns) => play(stage, turns, count)),
    {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: !shrink,
      includeErrorInReport: true,
    },
  );
}

async function play(stage, turns, count) {
  const world = await newWorld(stage, count);
  try {
    for (const turn of turns) await takeTurn(world, turn);
    for (const phone of world.phones) await sendEverything(world, phone);
    for (const phone of world.phones) await resolveConflicts(world, phone);

    await checkServer(world);
    for (const phone of world.phones) {
      await sync(phone);
      await checkPhone(world, phone);
    }
  } finally {
    await Promise.all(world.phones.map((phone) => phone.stop()));
  }
}

async function takeTurn(
  world,
  { signal, supervisor, operator, fault, ...turn },
) {
  const phone = world.phones[turn.phone];
  const numbers = fc.sample(fc.nat(), {
    seed: turn.choices,
    numRuns: 16,
    unbiased: true,
  });
  const scene = {
    world,
    phone,
    pick: (items) => items[numbers.pop() % items.length],
  };

  if (signal && signal !== (await phone.device.network.state()))
    phone.network.become(signal);
  await settle(phone);
  if ((await SUPERVISOR_MOVES[supervisor](scene)) !== false)
    world.count("Supervisor", supervisor);

  await FAULTS[fault]?.(scene, () => world.count("Fault", fault));
  try {
    if ((await OPERATOR_MOVES[operator](scene)) !== false)
      world.count("Operator", operator);
    await settle(phone);
  } catch (error) {
    if (!(error instanceof Killed || error instanceof StorageFullError))
      throw error;
  }
  phone.onMoment = undefined;
  phone.storage.full = false;
  await revive(world, phone);
  await settle(phone);
}

/** Each member who has used the phone signs in to it once more. */
async function asEachUser(world, phone, act) {
  for (const user of phone.users.values()) {
    if (phone.session.member.id !== user.id) await handTo(world, phone, user);
    await act();
  }
}

function sendEverything(world, phone) {
  phone.network.intercept(null);
  phone.network.become("wifi");
  return asEachUser(world, phone, async () => {
    await submitDrafts({ phone });
    await settle(phone);
  });
}

/** Only a correction that an approval or another phone overtook may need the member's help. */
function resolveConflicts(world, phone) {
  return asEachUser(world, phone, async () => {
    for (const item of await outboxOf(phone)) {
      if (
        !/approved before|already has other answers for this revision/.test(
          item.refusal?.message,
        )
      )
        continue;
      await phone.session.sync.sendAsNew(item);
      world.count("Operator", "sends an overtaken correction as new");
    }
    await settle(phone);
    await checkOutbox(phone);
  });
}
