from importlib import import_module
from pkgutil import iter_modules
from types import ModuleType


def import_submodules(package: ModuleType) -> list[ModuleType]:
    """Import and return every module of package, in alphabetical order."""
    return [
        import_module(f"{package.__name__}.{module.name}")
        for module in iter_modules(package.__path__)
    ]
