"""Imports go router → service → queries → models, and the domains' services form no cycle."""

import ast
from fnmatch import fnmatch
from functools import cache

import pytest

from otonari.core.discovery import SERVER_DIRECTORY

# Discovery imports these modules by file name.
ENTRY_MODULE_PATTERNS = ["*.router", "*.sockets", "*.jobs"]
# Each of these services may import only those before it. Feature services may import any of them.
SERVICE_ORDER = [
    "audit",
    "realtime",
    "cases",
    "users",
    "notifications",
    "auth",
    "deadlines",
    "workers",
    "tasks",
    "interviews",
    "self_checks",
    "meetings",
]


def parse_imported_names(path):
    names = set()
    for node in ast.walk(ast.parse(path.read_bytes())):
        if isinstance(node, ast.Import):
            names.update(alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            names.add(node.module)
            names.update(f"{node.module}.{alias.name}" for alias in node.names)
    return names


@cache
def build_import_graph():
    """Map each module of the otonari package to the modules of that package that it imports."""
    paths = {
        ".".join(path.relative_to(SERVER_DIRECTORY).with_suffix("").parts): path
        for path in SERVER_DIRECTORY.glob("otonari/**/*.py")
    }
    return {module: parse_imported_names(path) & paths.keys() for module, path in paths.items()}


def find_dependencies(module):
    """Return the modules that `module` imports directly or transitively."""
    dependencies = set()
    pending_modules = [module]
    while pending_modules:
        new_dependencies = build_import_graph()[pending_modules.pop()] - dependencies
        dependencies |= new_dependencies
        pending_modules.extend(new_dependencies)
    return dependencies


def get_package_name(module):
    return module.split(".")[1]


def list_modules(pattern):
    return [module for module in build_import_graph() if fnmatch(module, pattern)]


def find_imports(importer_pattern, dependency_pattern):
    return {
        (importer, dependency)
        for importer in list_modules(importer_pattern)
        for dependency in find_dependencies(importer)
        if fnmatch(dependency, dependency_pattern)
    }


def test_import_graph_includes_transitive_imports():
    assert ("otonari.tasks.router", "otonari.audit.models") in find_imports("*.router", "*.models")


@pytest.mark.parametrize("importer_pattern", ["*.models", "*.schemas", "*.queries"])
def test_data_modules_import_no_service(importer_pattern):
    assert find_imports(importer_pattern, "*.service") == set()


@pytest.mark.parametrize("entry_module_pattern", ENTRY_MODULE_PATTERNS)
def test_no_module_imports_an_entry_module(entry_module_pattern):
    assert find_imports("*", entry_module_pattern) == set()


def test_core_imports_no_domain():
    packages = {get_package_name(dependency) for _, dependency in find_imports("otonari.core.*", "*")}

    assert packages <= {"core", "gateways", "settings"}


def test_no_service_is_part_of_an_import_cycle():
    assert [module for module in list_modules("*.service") if module in find_dependencies(module)] == []


@pytest.mark.parametrize("domain", SERVICE_ORDER)
def test_base_service_imports_only_earlier_services(domain):
    imports = find_imports(f"otonari.{domain}.service", "*.service")
    imported_domains = {get_package_name(dependency) for _, dependency in imports}

    assert imported_domains <= set(SERVICE_ORDER[: SERVICE_ORDER.index(domain)])


def test_no_service_imports_the_accounts_service():
    assert find_imports("*.service", "otonari.accounts.service") == set()
