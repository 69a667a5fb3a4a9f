import { randomUUID } from "expo-crypto";
import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import pickBy from "lodash/pickBy";

import { apiClient } from "./client";

/**
 * A write that can wait in the outbox.
 *
 * @typedef {object} Mutation
 * @property {string} resource The first segment of the path and of the query keys, such as "tasks".
 * @property {string} recordId
 * @property {"POST" | "PUT" | "PATCH" | "DELETE"} method
 * @property {string} path
 * @property {object} [body]
 * @property {string[]} parentIds Records whose failed entries make this one wait.
 * @property {string} title Its label in the list of unsent changes.
 * @property {string} [subtitle]
 * @property {object} [preview] Fields that the server will derive, shown until it responds.
 */

function listParentIds(record) {
  return Object.values(pickBy(record, (value, name) => value && name.endsWith("Id")));
}

export function buildCreateMutation(resource, values) {
  const body = { id: randomUUID(), ...values };
  return {
    resource,
    recordId: body.id,
    method: "POST",
    path: `/${resource}`,
    body,
    parentIds: listParentIds(values),
  };
}

/** Sends the `values` that differ from `record`, with the base values that detect a concurrent edit. */
export function buildUpdateMutation(resource, record, values) {
  const changes = pickBy(values, (value, name) => !isEqual(value, record[name]));
  // A status follows the server's transition table instead, and a time has several equivalent encodings.
  const comparedFields = pickBy(changes, (_value, name) => name in record && !/^status$|At$/.test(name));
  return {
    resource,
    recordId: record.id,
    method: "PATCH",
    path: `/${resource}/${record.id}`,
    body: { ...changes, baseValues: mapValues(comparedFields, (_value, name) => record[name]) },
    parentIds: listParentIds(record),
  };
}

/** Updates `record`, or creates one if it is null or undefined. Only a creation sends `parentValues`. */
export function buildSaveMutation(resource, record, values, parentValues) {
  return record
    ? buildUpdateMutation(resource, record, values)
    : buildCreateMutation(resource, { ...values, ...parentValues });
}

export function buildDeleteMutation(resource, record) {
  const path = `/${resource}/${record.id}`;
  return { resource, recordId: record.id, method: "DELETE", path, parentIds: listParentIds(record) };
}

/**
 * A POST to an action of an existing record, such as /workers/{id}/end-support.
 *
 * @returns {Omit<Mutation, "title">}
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

export function sendMutation({ id, method, path, body }) {
  return apiClient.request({ method, url: path, data: body, headers: { "Idempotency-Key": id } });
}
