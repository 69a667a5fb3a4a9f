import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { subMonths } from "date-fns/subMonths";
import { subYears } from "date-fns/subYears";

import i18n from "../i18n";

// The fiscal year starts on 1 April.
const FISCAL_YEAR_OFFSET_MONTHS = 3;

const buildFiscalYear = (year) => ({ dateFrom: `${year}-04-01`, dateTo: `${year + 1}-03-31` });

/** The year in which the fiscal year of `date` starts. */
export const getFiscalYear = (date) => subMonths(parseISO(date), FISCAL_YEAR_OFFSET_MONTHS).getFullYear();

export function buildPeriodPresets(today) {
  const fiscalYear = getFiscalYear(today);
  return {
    currentYear: buildFiscalYear(fiscalYear),
    previousYear: buildFiscalYear(fiscalYear - 1),
    fiveYears: { dateFrom: lightFormat(subYears(parseISO(today), 5), "yyyy-MM-dd"), dateTo: today },
  };
}

/** The `validate` option of a form with PeriodFields. */
export function validatePeriod({ dateFrom, dateTo }) {
  return { dateTo: dateTo < dateFrom && i18n.t("recordsOffice:period.reversed") };
}
