import mapValues from "lodash/mapValues";
import pickBy from "lodash/pickBy";
import { useForm } from "react-hook-form";

import { getErrorMessage } from "../utils/errors";
import { parseFormValues, validateFormValues } from "../utils/formRules";

import { useAsyncAction } from "./useFeedback";

/**
 * react-hook-form with the server's field rules and rejections. The result adds `submit` and `isSubmitting`.
 *
 * @param {object} options
 * @param {string} [options.schemaName] The request schema in the OpenAPI file, such as "WorkerCreate".
 * @param {object} options.defaultValues One entry per field.
 * @param {(values: object) => string[]} [options.getRequiredFields] Fields that are required by other values.
 * @param {(values: object) => object} [options.validate] Further rules, as `{fieldName: message}`.
 * @param {(values: object, inputValues: object) => Promise<void>} options.onSubmit `values` are parsed for the
 *   request; `inputValues` are as typed.
 */
export function useRequestForm({ schemaName, defaultValues, getRequiredFields, validate, onSubmit }) {
  const form = useForm({
    defaultValues,
    resolver(inputValues) {
      const values = parseFormValues(schemaName, inputValues);
      const messages = {
        ...pickBy(validate?.(values)),
        ...validateFormValues(schemaName, values, getRequiredFields?.(values)),
      };
      return { values: inputValues, errors: mapValues(messages, (message) => ({ type: "rule", message })) };
    },
  });

  function showRejection(error) {
    const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(([name]) => name in defaultValues);
    fieldErrors.forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) form.setError("root", { message: getErrorMessage(error) });
  }

  const submitValues = (inputValues) => onSubmit(parseFormValues(schemaName, inputValues), inputValues);
  const [submit, isSubmitting] = useAsyncAction(() => form.handleSubmit(submitValues)().catch(showRejection));

  return { ...form, submit, isSubmitting };
}
