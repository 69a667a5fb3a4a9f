"""Common statements, which are the entries under consultationStatements.<topic> in the locale files."""

from otonari.consultations.models import Consultation
from otonari.core.i18n import DEFAULT_LANGUAGE, load_catalog, translate


def list_statement_catalog_keys(consultation: Consultation) -> list[str]:
    return [f"consultationStatements.{consultation.topic}.{key}" for key in consultation.statement_keys]


def has_known_statements(consultation: Consultation) -> bool:
    return all(key in load_catalog(DEFAULT_LANGUAGE) for key in list_statement_catalog_keys(consultation))


def describe_matter(consultation: Consultation, language: str | None = None) -> str:
    """Return the statements in `language` and then the message as written, one per line."""
    statements = [translate(key, language) for key in list_statement_catalog_keys(consultation)]
    return "\n".join([*statements, consultation.message]).strip()
