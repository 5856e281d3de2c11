// Each fault is set up before a move, and calls `strike` if it comes to pass.
import { randomUUID } from "node:crypto";
import { cutOff, reply } from "../../../../mobile/test/device/network";

const TOKEN_LIFE_MS = 15 * 60_000;
/** About as many moments as the longest move has. Most have fewer, so early ones weigh more. */
const MOMENTS = [10, 30, 80];

/** It lies in wait for the next few requests of one kind, even past the end of the move. */
function onRequests(
  handle,
  kinds = ["", "PUT /submissions", "PUT /media", "POST"],
) {
  return ({ phone, pick }, strike) => {
    let left = pick([1, 1, 2, 5]);
    phone.network.interceptOnly(pick(kinds), (request, pass) => {
      left -= 1;
      if (left === 0) phone.network.intercept(null);
      strike();
      return handle(request, pass);
    });
  };
}

function atSomeMoment(happen) {
  return ({ phone, pick }, strike) => {
    let left = pick([...Array(pick(MOMENTS)).keys()]);
    phone.onMoment = () => {
      left -= 1;
      if (left >= 0) return;
      phone.onMoment = undefined;
      strike();
      happen(phone);
    };
  };
}

async function ignore(response) {
  await (await response).arrayBuffer();
}

async function loseReply(_request, pass) {
  await ignore(pass());
  cutOff();
}

async function repeat(_request, pass) {
  const [response] = await Promise.all([pass(), ignore(pass())]);
  return response;
}

async function cutUpload({ headers, body }, pass) {
  const [first, , total] = headers["content-range"].match(/\d+/g).map(Number);
  const half = body.subarray(0, Math.ceil(body.length / 2));
  const range = `bytes ${first}-${first + half.length - 1}/${total}`;
  await ignore(
    pass({ body: half, headers: { ...headers, "content-range": range } }),
  );
  cutOff();
}

function serverError() {
  return reply(500, { error: { code: "server_error", message: "Try again." } });
}

async function gatewayTimeout(_request, pass) {
  await ignore(pass());
  return reply(504, "<h1>Gateway Timeout</h1>");
}

function strayReceipt() {
  return reply(200, {
    id: randomUUID(),
    revision: 1,
    state: "synced",
    received_at: new Date(),
  });
}

export const FAULTS = {
  "lost request": onRequests(cutOff),
  "lost reply": onRequests(loseReply),
  "repeated request": onRequests(repeat),
  "cut upload": onRequests(cutUpload, ["PUT /media"]),
  "garbled upload": onRequests(
    ({ body }, pass) => pass({ body: Buffer.alloc(body.length) }),
    ["PUT /media"],
  ),
  "Wi-Fi login page": onRequests(() => reply(200, "<html>Welcome</html>")),
  "receipt for something else": onRequests(strayReceipt, ["PUT /submissions"]),
  "500 before the server acts": onRequests(serverError),
  "504 after the server acts": onRequests(gatewayTimeout),
  "killed app": atSomeMoment((phone) => phone.kill()),
  "full disk": atSomeMoment((phone) => (phone.storage.full = true)),
  async "expired tokens"({ world }, strike) {
    world.server.clock.aheadMs += TOKEN_LIFE_MS;
    world.supervisor = await world.signIn(world.supervisor);
    strike();
  },
  "clock jump"({ phone, pick }, strike) {
    phone.system.setClock(pick(["1970-01-02", "2090-01-01", Date.now()]));
    strike();
  },
};
