from importlib import import_module
from pathlib import Path
from types import ModuleType

SERVER_DIRECTORY = Path(__file__).parents[2]


def import_modules(pattern: str) -> list[ModuleType]:
    """Import, in path order, the modules that match a glob `pattern` such as "otonari/*/router.py"."""
    paths = sorted(path.relative_to(SERVER_DIRECTORY) for path in SERVER_DIRECTORY.glob(pattern))
    return [import_module(".".join(path.with_suffix("").parts)) for path in paths]
