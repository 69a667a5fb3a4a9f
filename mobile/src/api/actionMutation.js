/**
 * A POST to an action of an existing record, such as /workers/{id}/end-support.
 *
 * @returns {Omit<import("./mutations").Mutation, "title">}
 */
export function buildActionMutation(resource, record, action, body) {
  return {
    resource,
    recordId: record.id,
    method: "POST",
    path: `/${resource}/${record.id}/${action}`,
    body,
    parentIds: [],
  };
}
