import { ok } from "../../../core/test/people";

/** The OpenAPI document's operations, by route, such as "GET /tasks/:id". */
export async function operationsOf(server) {
  const { paths } = await ok(server.client().get("/openapi.json"));
  return new Map(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ":$1")}`,
        operation,
      ]),
    ),
  );
}

export function queryNamesOf(operation) {
  return (operation?.parameters ?? [])
    .filter((parameter) => parameter.in === "query")
    .map(({ name }) => name);
}

export function bodySchemaOf(operation) {
  return operation?.requestBody?.content["application/json"]?.schema;
}
