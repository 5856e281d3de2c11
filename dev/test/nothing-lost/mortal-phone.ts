import { phoneOf } from "../../../mobile/test/phone";

const SQL_WRITE =
  /^\s*(commit|(insert into|replace into|delete from|update) \w+)/;

export class Killed extends Error {}

/**
 * A running phone whose app can be killed before or after any SQLite write, file
 * operation or request. It is in the background, so no live event starts a sync.
 */
export async function mortalPhoneOf(person, server) {
  const phone = await phoneOf(person, { serverUrl: server.url });
  const hardware = phone.device;
  phone.system.setForeground(false);
  phone.storage.holdsDatabaseLock = true;
  // Sync orders its steps by how long they take, which would differ from run to run.
  hardware.clock.monotonicMs = () => 0;

  /** Hears of each moment as it comes, such as "before commit". */
  phone.onMoment = undefined;
  phone.launch = async () => {
    await phone.stop();
    // Each launch has a life of its own, so what a killed one left waiting stays dead.
    const life = { isOver: false };
    phone.kill = () => (life.isOver = true);
    phone.isKilled = () => life.isOver;
    phone.device = watched(hardware, async (name, operation) => {
      reach(name && `before ${name}`);
      const result = await operation();
      reach(name && `after ${name}`);
      return result;
    });

    function reach(moment) {
      if (moment && !life.isOver) phone.onMoment?.(moment);
      if (life.isOver) throw new Killed();
    }

    await phone.start();
  };

  await phone.launch();
  // A launch does not wait for its token refresh, whose moments would stray into a test's.
  await phone.session.credentials.refresh();
  await phone.session.sync.catchUp();
  return phone;
}

/** A killed app's code runs on, but it can no longer store, delete or send anything. */
function watched(hardware, watch) {
  function watchEach(part, methods, nameOf) {
    const entries = methods.map((method) => [
      method,
      (...values) =>
        watch(nameOf(method, ...values), () => part[method](...values)),
    ]);
    return { ...part, ...Object.fromEntries(entries) };
  }

  return {
    ...hardware,
    database: {
      // Closing still works, and drops an open transaction as the next launch would.
      open: async (fileName) =>
        watchEach(
          await hardware.database.open(fileName),
          ["exec", "run", "all"],
          (_method, statement) => SQL_WRITE.exec(statement)?.[1],
        ),
    },
    files: watchEach(
      hardware.files,
      ["keep", "download", "size", "sha256", "readBytes", "list", "remove"],
      (method) => `files.${method}`,
    ),
    secrets: watchEach(
      hardware.secrets,
      ["set", "remove"],
      (method) => `secrets.${method}`,
    ),
    fetch: (url, request) =>
      watch(nameOfRequest(url, request), () => hardware.fetch(url, request)),
  };
}

/** Asking whether a list has changed is no moment of its own: it alters neither side. */
function nameOfRequest(url, { method, headers }) {
  if (headers["if-none-match"]) return undefined;
  return `${method} /${new URL(url).pathname.split("/")[1]}`;
}
