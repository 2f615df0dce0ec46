from importlib import import_module
from pathlib import Path
from types import ModuleType


def import_modules(package_name: str) -> list[ModuleType]:
    """Import every module in dev/server/<package_name>, in alphabetical order."""
    paths = sorted((Path(__file__).parent / package_name).glob("[!_]*.py"))
    return [import_module(f"dev.server.{package_name}.{path.stem}") for path in paths]
