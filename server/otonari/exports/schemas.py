from pydantic import Field

from otonari.core.schemas import MAX_YEAR, MIN_YEAR, Schema


class AnnualExportQuery(Schema):
    fiscal_year: int = Field(ge=MIN_YEAR, lt=MAX_YEAR, description="The year in which its April falls.")
