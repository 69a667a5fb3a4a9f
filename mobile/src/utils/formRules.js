// Applies the server's field rules, generated from its OpenAPI file, to form values.
import mapValues from "lodash/mapValues";
import pickBy from "lodash/pickBy";

import requestRules from "../api/requestRules.json";
import i18n from "../i18n";

import { getJapanToday } from "./dates";

const isNumeric = (rule) => rule.type === "integer" || rule.type === "number";

function getRules(schemaName) {
  if (schemaName && !requestRules[schemaName]) throw new Error(`Unknown request schemaName: ${schemaName}`);
  return requestRules[schemaName] ?? {};
}

function parseValue(value, rule = {}) {
  if (typeof value !== "string") return value;
  const text = value.trim();
  if (text === "") return rule.nullable || isNumeric(rule) ? null : "";
  return isNumeric(rule) ? Number(text.normalize("NFKC").replace(/,(?=\d{3})/g, "")) : text;
}

/** Trims text, and converts it to the number or null that the request schema expects. */
export function parseFormValues(schemaName, values) {
  const rules = getRules(schemaName);
  return mapValues(values, (value, name) => parseValue(value, rules[name]));
}

function findViolation(value, rule) {
  const translateRule = (key, values) => i18n.t(`domain:validation.${key}`, values);
  if (value === null || value === undefined || value === "") return rule.required && translateRule("missing");
  if (Number.isNaN(value)) return translateRule("invalid");
  if (rule.type === "integer" && !Number.isInteger(value)) return translateRule("int_from_float");
  if (value < rule.minimum) return translateRule("greater_than_equal", { ge: rule.minimum });
  if (value > rule.maximum) return translateRule("less_than_equal", { le: rule.maximum });
  if (value.length > rule.maxLength) return translateRule("string_too_long", { max_length: rule.maxLength });
  if (value.length < rule.minItems) return translateRule("too_short", { min_length: rule.minItems });
  if (rule.format === "email" && !/^\S+@\S+\.\S+$/.test(value.normalize("NFKC"))) {
    return i18n.t("common:errors.invalidEmail");
  }
  return null;
}

/** Returns `{fieldName: message}` for the parsed `values` that break a rule. */
export function validateFormValues(schemaName, values, requiredFields = []) {
  const rules = getRules(schemaName);
  const getRule = (name) => ({
    ...rules[name],
    required: rules[name]?.required || requiredFields.includes(name),
  });
  return pickBy(mapValues(values, (value, name) => findViolation(value, getRule(name))));
}

/** The error message for a YYYY-MM-DD `date` after today in Japan, or false. */
export const getFutureDateError = (date) => date > getJapanToday() && i18n.t("domain:errors.date_in_future");
