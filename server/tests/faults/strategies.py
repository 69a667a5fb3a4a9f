"""Hypothesis strategies for the JSON Schema subset that the OpenAPI file uses."""

from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

EXTREME_VALUES = [
    None, "", "\x00", "a\ud800", "x" * 30_000, -1, 2**31, 2**63, 1e308, [], {},
    "0001-01-01", "9999-12-31", "1900-01-01", "2100-12-31",
    "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2100-12-31T23:59:59-23:59",
]  # fmt: skip

STRING_FORMATS = {
    "date": st.dates().map(str),
    "date-time": st.datetimes().map(lambda value: f"{value.isoformat()}+09:00"),
    "time": st.times().map(str),
    "uuid": st.uuids().map(str),
    "email": st.uuids().map(lambda value: f"{value.hex}@example.com"),
}
SCALAR_TYPES = {
    "null": st.none(),
    "boolean": st.booleans(),
    "integer": st.integers(),
    "number": st.floats(allow_nan=False, allow_infinity=False),
}


def resolve_reference(schema, document):
    return document["components"]["schemas"][schema["$ref"].split("/")[-1]] if "$ref" in schema else schema


def build_strategy(schema, document):
    schema = resolve_reference(schema, document)
    if "anyOf" in schema:
        return st.one_of([build_strategy(variant, document) for variant in schema["anyOf"]])
    if "enum" in schema or "const" in schema:
        return st.sampled_from(schema.get("enum") or [schema["const"]])
    if schema.get("type") == "array":
        return st.lists(build_strategy(schema.get("items", {}), document), max_size=3)
    if schema.get("type") == "object":
        properties = schema.get("properties", {})
        return st.fixed_dictionaries(
            {name: build_strategy(item, document) for name, item in properties.items()}
        )
    return SCALAR_TYPES.get(schema.get("type"), STRING_FORMATS.get(schema.get("format"), st.text()))


def draw_examples(strategy, example_count):
    """Return the same examples on every run."""
    examples = []

    @settings(
        max_examples=example_count,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(strategy)
    def collect_example(example):
        examples.append(example)

    collect_example()
    return examples
