import { ok, publish } from "./people";

/** A supervisor, an operator and a published template, in an organization in Rome. */
export async function fieldTeam(server) {
  const supervisor = await server.founder();
  const operator = await server.colleague(supervisor, ["operator"], {
    display_name: "Olga Operator",
  });
  const version = await publish(
    supervisor,
    [{ key: "note", label: "Note", type: "text" }],
    { name: "Scaffold check" },
  );
  const assignment = {
    template_id: version.template_id,
    assignee_id: operator.id,
    site_label: "North yard",
  };

  return {
    supervisor,
    operator,
    version,
    assignment,
    assign: (details = {}) =>
      ok(
        supervisor.post("/tasks", {
          ...assignment,
          due_at: "2099-03-01T16:00:00Z",
          ...details,
        }),
      ),
  };
}
