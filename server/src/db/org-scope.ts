import {
  AliasNode,
  AndNode,
  OnNode,
  OperationNodeTransformer,
  ParensNode,
  sql,
  TableNode,
  WhereNode,
  type DeleteQueryNode,
  type JoinNode,
  type KyselyPlugin,
  type OperationNode,
  type SelectQueryNode,
  type UpdateQueryNode,
} from "kysely";

/**
 * Adds `org_id = ...` for each table that a query reads, joins, updates or
 * deletes from, in subqueries too. A table without that column (a `with`
 * clause that leaves it out, say) makes the query fail, so nothing leaks.
 */
export function orgScope(orgId: string): KyselyPlugin {
  return {
    transformQuery: ({ node }) => new OrgFilter(orgId).transformNode(node),
    transformResult: async ({ result }) => result,
  };
}

class OrgFilter extends OperationNodeTransformer {
  constructor(private readonly orgId: string) {
    super();
  }

  protected override transformSelectQuery(
    node: SelectQueryNode,
  ): SelectQueryNode {
    const query = super.transformSelectQuery(node);
    return {
      ...query,
      where: this.where(query.from?.froms ?? [], query.where),
    };
  }

  protected override transformUpdateQuery(
    node: UpdateQueryNode,
  ): UpdateQueryNode {
    const query = super.transformUpdateQuery(node);
    const sources = [query.table ?? [], query.from?.froms ?? []].flat();
    return { ...query, where: this.where(sources, query.where) };
  }

  protected override transformDeleteQuery(
    node: DeleteQueryNode,
  ): DeleteQueryNode {
    const query = super.transformDeleteQuery(node);
    const sources = [...query.from.froms, ...(query.using?.tables ?? [])];
    return { ...query, where: this.where(sources, query.where) };
  }

  protected override transformJoin(node: JoinNode): JoinNode {
    const join = super.transformJoin(node);
    const on = this.filter([join.table], join.on?.on);
    return { ...join, on: on && OnNode.create(on) };
  }

  private where(
    sources: readonly OperationNode[],
    own?: WhereNode,
  ): WhereNode | undefined {
    const condition = this.filter(sources, own?.where);
    return condition && WhereNode.create(condition);
  }

  private filter(
    sources: readonly OperationNode[],
    own?: OperationNode,
  ): OperationNode | undefined {
    let condition: OperationNode | undefined = own && ParensNode.create(own);
    for (const source of sources) {
      const table = AliasNode.is(source) ? source.node : source;
      if (!TableNode.is(table)) continue;

      const name = AliasNode.is(source) ? source.alias : table;
      const column =
        table.table.identifier.name === "organizations" ? "id" : "org_id";
      const inOrg =
        sql`${{ toOperationNode: () => name }}.${sql.id(column)} = ${this.orgId}`.toOperationNode();
      condition = condition ? AndNode.create(inOrg, condition) : inOrg;
    }
    return condition;
  }
}
