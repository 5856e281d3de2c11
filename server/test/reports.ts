// Scenes for the tests of reports.
import { ok, publish } from "../../core/test/people";
import { makeReport } from "../../core/test/reports";
import { download, submit } from "../../core/test/submissions";

export const TEXT = { key: "text", label: "Text", type: "text" };
export const NUMBER = { key: "number", label: "Number", type: "number" };
export const PHOTO = { key: "photo", label: "Photo", type: "photo" };
export const GPS = { key: "gps", label: "Where", type: "gps" };
export const REPEAT = {
  key: "units",
  label: "Units",
  type: "section",
  repeat: {},
};
export const CHECK = {
  key: "rail",
  label: "Guard rail",
  type: "choice",
  options: [
    { value: "pass", label: "Pass", score: 1 },
    { value: "fail", label: "Fail", score: 0, finding: true },
  ],
};

/** A new organization with one published form. `fran` has every role. */
export async function sceneWith(server, fields) {
  const fran = await server.founder();
  const scene = {
    fran,
    version: await publish(fran, fields),
    submit: (values, details?) => submit(fran, scene.version, values, details),
    report: (format, details?) =>
      makeReport(fran, scene.version, format, details),
    async file(format, details?) {
      return download(server, (await scene.report(format, details)).url);
    },
    async republish(newFields) {
      const path = `/templates/${scene.version.template_id}`;
      const draft = await ok(fran.get(path));
      await ok(fran.put(`${path}/draft`, { ...draft, fields: newFields }));
      scene.version = await ok(fran.post(`${path}/publish`));
    },
  };
  return scene;
}

/** Stores more copies of a submission, far faster than sending them. */
export async function storeCopies(server, { id }, copies) {
  await server.parts.pool.query(
    `insert into submissions
     select copy.* from submissions original,
       (select gen_random_uuid() as id from generate_series(1, $2)) fresh,
       jsonb_populate_record(original, jsonb_build_object('id', fresh.id)) copy
     where original.id = $1`,
    [id, copies],
  );
}
