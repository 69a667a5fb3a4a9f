"""The types and helpers of tests/<domain>/access_rules.py, which tests/test_access.py executes."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from uuid import uuid4

from otonari.core.discovery import import_modules
from tests.support.clients import ApiClient
from tests.support.factory import Factory

ALL_ROLES = ("staff", "worker", "supporter", "admin")
PUBLIC = ()


@dataclass
class Scenario:
    """One organisation with a user of each role."""

    factory: Factory
    staff: ApiClient
    worker: ApiClient
    supporter: ApiClient
    admin: ApiClient


@dataclass
class AccessRule:
    """Who may call `operation`, such as "GET /tasks/{task_id}".

    `build_request(scenario)` creates a record and returns the `path` and the httpx options of a request
    for it. That request must succeed for the scenario's user of `roles[0]`, and must give a 404 or an
    empty list to outsiders. It is None only if the request cannot name another organisation's record.
    """

    operation: str
    roles: tuple[str, ...]
    build_request: Callable | None

    @property
    def method(self):
        return self.operation.split()[0]

    @property
    def path(self):
        return self.operation.split()[1]

    def __str__(self):
        return self.operation


async def create_scenario(factory):
    staff = await factory.create_staff()
    worker = await factory.create_worker(staff)
    return Scenario(
        factory, staff, worker, await factory.create_user("supporter"), await factory.create_user("admin")
    )


def fill_path_parameters(path):
    return re.sub(r"\{\w+\}", str(uuid4()), path)


def load_access_rules():
    return [rule for module in import_modules("tests/*/access_rules.py") for rule in module.ACCESS_RULES]
