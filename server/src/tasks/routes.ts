import { idParam, pageOf } from "@fieldwork/core/api/common";
import { submissionFilter } from "@fieldwork/core/api/submissions";
import {
  task,
  taskChange,
  taskCounts,
  taskFilter,
  taskQuery,
  taskRequest,
  timeSpent,
} from "@fieldwork/core/api/tasks";
import { Hono } from "hono";
import { requireRole } from "../accounts/authorize";
import type { MemberEnv } from "../http/env";
import { describe } from "../http/openapi";
import { validate } from "../http/validate";
import { cancelTask, changeTask, createTask, startTask } from "./changes";
import { countTasks, listTasks, readTask } from "./queries";
import { sumTimeSpent } from "./time-spent";

const routes = new Hono<MemberEnv>();
export { routes as taskRoutes };

routes.get(
  "/tasks",
  describe("List tasks: all for a supervisor, else one's own", pageOf(task)),
  validate("query", taskQuery),
  async (c) => {
    const { org, member, parts } = c.var;
    return c.json(
      await listTasks(org, member, c.req.valid("query"), parts.now()),
    );
  },
);

routes.get(
  "/task-counts",
  describe("Count tasks by state", taskCounts),
  requireRole("supervisor"),
  validate("query", taskFilter),
  async (c) => {
    const { org, parts } = c.var;
    return c.json(await countTasks(org, c.req.valid("query"), parts.now()));
  },
);

routes.post(
  "/tasks",
  describe("Assign a task", task),
  requireRole("supervisor"),
  validate("json", taskRequest),
  async (c) => {
    const { org, member } = c.var;
    return c.json(await createTask(org, member, c.req.valid("json")));
  },
);

routes.get(
  "/tasks/:id",
  describe("Read a task", task),
  validate("param", idParam),
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json(await readTask(c.var.org, c.var.member, id));
  },
);

routes.patch(
  "/tasks/:id",
  describe("Reassign or reschedule a task", task),
  requireRole("supervisor"),
  validate("param", idParam),
  validate("json", taskChange),
  async (c) => {
    const { id } = c.req.valid("param");
    const { org, member } = c.var;
    return c.json(await changeTask(org, member, id, c.req.valid("json")));
  },
);

routes.post(
  "/tasks/:id/start",
  describe("Start a task", task),
  requireRole("operator"),
  validate("param", idParam),
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json(await startTask(c.var.org, c.var.member, id));
  },
);

routes.post(
  "/tasks/:id/cancel",
  describe("Cancel a task", task),
  requireRole("supervisor"),
  validate("param", idParam),
  async (c) => {
    return c.json(await cancelTask(c.var.org, c.req.valid("param").id));
  },
);

routes.get(
  "/time-spent",
  describe("Add up time by member and by template", timeSpent),
  requireRole("supervisor"),
  validate("query", submissionFilter),
  async (c) => {
    return c.json(await sumTimeSpent(c.var.org, c.req.valid("query")));
  },
);
