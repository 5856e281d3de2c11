import { screen } from "@testing-library/react-native";
import { field, options } from "../../../../core/test/form-engine";
import { launch, see, tap, type } from "../../../test/app";
import { begin, crew } from "../../../test/steps/fieldwork";
import { startForm, submitAndFetch } from "../../../test/steps/fill";
import { saveDraft } from "../../store/drafts";

function times(count, make) {
  return Array.from({ length: count }, (_, index) => make(index + 1));
}

test("a keystroke renders only its own field and the one that depends on it", async () => {
  await startForm([
    field("text", "name"),
    field("text", "echo", { hint: "Ask ${name}" }),
    ...times(20, (n) => field("text", `q${n}`)),
  ]);
  const boxes = screen.getAllByDisplayValue("");
  // Each render of a field gives its box a new handler.
  const handlersBefore = boxes.map((box) => box.props.onBlur);

  await type("name", "A");

  const rendered = boxes.filter(
    (box, index) => box.props.onBlur !== handlersBefore[index],
  );
  expect(rendered.map((box) => box.props["aria-label"])).toEqual([
    "name",
    "echo",
  ]);
});

test("a section of 300 questions draws 30 at a time, and any part is two taps away", async () => {
  await startForm(times(300, (n) => field("text", `q${n}`)));

  await tap("Sections");
  await tap("Part 10");

  expect(await screen.findByLabelText("q300")).toBeOnTheScreen();
  expect(screen.getAllByDisplayValue("")).toHaveLength(30);
});

test("a list of 500 entries draws only those in view", async () => {
  const { phone } = await crew({
    fields: [field("section", "kits", { repeat: {} }), field("number", "tag")],
  });
  const draft = await begin(phone, { kits: times(500, (tag) => ({ tag })) });
  await saveDraft(phone.session, draft);

  await launch(phone, `/drafts/${draft.id}`);
  await see("Entry 1");

  expect(screen.getAllByText(/^Entry \d+$/).length).toBeLessThan(30);
});

test("one of 5,000 options is found by searching", async () => {
  const scene = await startForm([
    field("choice", "asset", {
      options: options(...times(5_000, (n) => `pump ${n}`)),
    }),
  ]);

  await tap("asset");
  await type("Search", "4321");
  await tap("PUMP 4321");

  expect((await submitAndFetch(scene)).values).toEqual({ asset: "pump 4321" });
});

test("in a long list, pressing the chosen option again keeps it", async () => {
  const scene = await startForm([
    field("choice", "asset", {
      options: options(...times(9, (n) => `pump ${n}`)),
    }),
  ]);
  await tap("asset");
  await tap("PUMP 2");

  await tap("asset");
  await tap("PUMP 2");

  expect((await submitAndFetch(scene)).values).toEqual({ asset: "pump 2" });
});
