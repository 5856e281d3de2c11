import { fireEvent } from "@testing-library/react-native";
import { launchAs, see, tap, type } from "../app";
import { ok, server } from "../server";

/** Opens a saved draft with these fields in the editor. */
export async function editTemplateWith(fields, { published = false } = {}) {
  const designer = await server.founder();
  const { id } = await ok(
    designer.post("/templates", { name: "Trench", kind: "inspection", fields }),
  );
  const path = `/templates/${id}`;
  if (published) await ok(designer.post(`${path}/publish`));
  const phone = await launchAs(designer, path);
  const onServer = () => ok(designer.get(path));

  async function savedFields() {
    await tap("Save draft");
    await see("Draft saved");
    return (await onServer()).fields;
  }
  return { designer, phone, path, onServer, savedFields };
}

export async function addQuestion(kind, label) {
  await tap("Add field");
  await tap(kind);
  await type("Question", label);
}

/** Presses a row by its own text, which is also part of the name of the button beside it. */
export async function openRow(label) {
  await fireEvent.press(await see(label));
}

export async function applyTool(label, tool) {
  await tap(`Tools for ${label}`);
  await tap(tool);
}
