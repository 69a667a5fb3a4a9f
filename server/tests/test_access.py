import pytest

from tests.support.access import ALL_ROLES, create_scenario, fill_path_parameters, load_access_rules
from tests.support.factory import Factory

RULES = load_access_rules()
PROTECTED_RULES = [rule for rule in RULES if rule.roles]
SCOPED_RULES = [rule for rule in RULES if rule.build_request]
WRONG_ROLE_CASES = [(rule, role) for rule in PROTECTED_RULES for role in ALL_ROLES if role not in rule.roles]
OUTSIDER_CASES = [(rule, role) for rule in SCOPED_RULES for role in rule.roles if role != "admin"]


@pytest.fixture(scope="module")
async def outsiders(runtime, http_client):
    return await create_scenario(Factory(runtime, http_client))


def is_hidden(response):
    return response.status_code == 404 or response.text.startswith('{"items":[]')


def test_every_route_has_one_access_rule(app):
    paths = app.openapi()["paths"]
    operations = [f"{method.upper()} {path}" for path, methods in paths.items() for method in methods]

    assert sorted(rule.operation for rule in RULES) == sorted(operations)


def test_every_non_admin_route_with_a_path_parameter_has_an_outsider_request():
    rules = [rule for rule in PROTECTED_RULES if "{" in rule.path and rule.roles != ("admin",)]

    assert [rule.operation for rule in rules if not rule.build_request] == []


@pytest.mark.parametrize("rule", PROTECTED_RULES, ids=str)
async def test_anonymous_caller_receives_401(anonymous, rule):
    response = await anonymous.request(rule.method, fill_path_parameters(rule.path))

    assert response.status_code == 401


@pytest.mark.parametrize(("rule", "role"), WRONG_ROLE_CASES, ids=str)
async def test_wrong_role_receives_403(outsiders, rule, role):
    response = await getattr(outsiders, role).request(rule.method, fill_path_parameters(rule.path))

    assert response.status_code == 403


@pytest.mark.parametrize("rule", SCOPED_RULES, ids=str)
async def test_owner_can_access_the_record(factory, rule):
    scenario = await create_scenario(factory)
    request = await rule.build_request(scenario)

    response = await getattr(scenario, rule.roles[0]).request(rule.method, **request)

    assert response.is_success, response.text
    assert not is_hidden(response)


@pytest.mark.parametrize(("rule", "role"), OUTSIDER_CASES, ids=str)
async def test_other_organisation_cannot_access_the_record(factory, outsiders, rule, role):
    request = await rule.build_request(await create_scenario(factory))

    response = await getattr(outsiders, role).request(rule.method, **request)

    assert is_hidden(response), response.text
