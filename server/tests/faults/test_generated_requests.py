"""Varies every field of every operation, starting from a request that names real records."""

import json
from urllib.parse import urlencode

import pytest

from tests.faults.strategies import EXTREME_VALUES, build_strategy, draw_examples, resolve_reference
from tests.support.access import create_scenario, fill_path_parameters, load_access_rules

EXAMPLES_PER_FIELD = 3


def vary_fields(valid_values, schema, document):
    """Yield `valid_values`, completed with the required fields, with one field replaced at a time."""
    examples = {
        name: draw_examples(build_strategy(field_schema, document), EXAMPLES_PER_FIELD)
        for name, field_schema in schema.get("properties", {}).items()
    }
    base_values = {name: examples[name][-1] for name in schema.get("required", [])} | valid_values
    for name in examples:
        for value in EXTREME_VALUES + examples[name]:
            yield base_values | {name: value}


def list_request_variants(rule, request, document):
    """Return (query, body) pairs."""
    operation = document["paths"][rule.path][rule.method.lower()]
    parameters = [parameter for parameter in operation.get("parameters", []) if parameter["in"] == "query"]
    query_schema = {
        "properties": {parameter["name"]: parameter["schema"] for parameter in parameters},
        "required": [parameter["name"] for parameter in parameters if parameter.get("required")],
    }
    json_content = operation.get("requestBody", {}).get("content", {}).get("application/json", {})
    body_schema = resolve_reference(json_content.get("schema", {}), document)
    query, body = request.get("params", {}), request.get("json", {})
    return [
        (query, body),
        *((variant, body) for variant in vary_fields(query, query_schema, document)),
        *((query, variant) for variant in vary_fields(body, body_schema, document)),
    ][::-1]


@pytest.mark.parametrize("rule", load_access_rules(), ids=str)
async def test_generated_requests_get_no_server_error(app, factory, anonymous, rule):
    scenario = await create_scenario(factory)
    client = getattr(scenario, rule.roles[0]) if rule.roles else anonymous
    request = (
        await rule.build_request(scenario)
        if rule.build_request
        else {"path": fill_path_parameters(rule.path)}
    )

    for query, body in list_request_variants(rule, request, app.openapi()):
        url = f"{request['path']}?{urlencode(query, doseq=True, errors='surrogatepass')}"
        response = await client.request(
            rule.method, url, content=json.dumps(body), headers={"Content-Type": "application/json"}
        )

        assert response.status_code < 500, (query, body)
