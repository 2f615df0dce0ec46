from importlib import import_module
from pathlib import Path


def import_models_and_tasks() -> None:
    """Register the tables and background tasks of every feature package."""
    for module_name in ("models", "tasks"):
        for path in sorted(Path(__file__).parent.glob(f"*/{module_name}.py")):
            import_module(f"app.{path.parent.name}.{module_name}")
