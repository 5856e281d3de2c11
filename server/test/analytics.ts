import { submit } from "../../core/test/submissions";
import { ok, publish } from "./harness";

/** A template in a new organization in Rome, and the steps to fill it in and analyse it. */
export async function templateWith(server, fields) {
  const fran = await server.founder();
  let version = await publish(fran, fields);
  const path = `/templates/${version.template_id}`;
  const send = (values, details?) => submit(fran, version, values, details);
  const analytics = (query = "") => ok(fran.get(`${path}/analytics?${query}`));

  return {
    fran,
    id: version.template_id,
    path,
    send,
    sendAll: (all) => Promise.all(all.map((values) => send(values))),
    analytics,
    field: async (key) =>
      (await analytics()).fields.find((field) => field.key === key),
    pins: async (query = "") =>
      (await ok(fran.get(`${path}/pins?${query}`))).items,
    async republish(newFields) {
      const draft = await ok(fran.get(path));
      await ok(fran.put(`${path}/draft`, { ...draft, fields: newFields }));
      version = await ok(fran.post(`${path}/publish`));
    },
  };
}
