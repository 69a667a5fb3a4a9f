from pydantic import Field

from otonari.core.schemas import MAX_YEAR, MIN_YEAR, Date, Schema


class ExportPeriod(Schema):
    date_from: Date
    date_to: Date


class AnnualExportQuery(Schema):
    fiscal_year: int = Field(ge=MIN_YEAR, lt=MAX_YEAR, description="The year in which its April falls.")
