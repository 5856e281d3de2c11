import { ok } from "./harness";
import { sceneWith } from "./reports";

/** A template in a new organization in Rome, and the steps to fill it in and analyse it. */
export async function templateWith(server, fields) {
  const { fran, version, submit, republish } = await sceneWith(server, fields);
  const path = `/templates/${version.template_id}`;
  const analytics = (query = "") => ok(fran.get(`${path}/analytics?${query}`));

  return {
    fran,
    id: version.template_id,
    path,
    republish,
    send: submit,
    sendAll: (all) => Promise.all(all.map((values) => submit(values))),
    analytics,
    field: async (key) =>
      (await analytics()).fields.find((field) => field.key === key),
    pins: async (query = "") =>
      (await ok(fran.get(`${path}/pins?${query}`))).items,
  };
}
