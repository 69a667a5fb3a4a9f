import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { subMonths } from "date-fns/subMonths";
import { subYears } from "date-fns/subYears";

// The fiscal year starts on 1 April.
const FISCAL_YEAR_OFFSET_MONTHS = 3;

const buildFiscalYear = (year) => ({ dateFrom: `${year}-04-01`, dateTo: `${year + 1}-03-31` });

export function buildPeriodPresets(today) {
  const fiscalYear = subMonths(parseISO(today), FISCAL_YEAR_OFFSET_MONTHS).getFullYear();
  return {
    currentYear: buildFiscalYear(fiscalYear),
    previousYear: buildFiscalYear(fiscalYear - 1),
    fiveYears: { dateFrom: lightFormat(subYears(parseISO(today), 5), "yyyy-MM-dd"), dateTo: today },
  };
}
