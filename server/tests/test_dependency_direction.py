import re

import pytest

from dev.database import SERVER_DIRECTORY

# Each layer may import only the layers after it.
LAYERS = ["routes", "operations", "serializers", "policies", "models"]
IMPORT_PATTERN = re.compile(r"(?:from|import) baytain(?:\.| import )(\w+)")


def find_imports(layer, module_names):
    """Return (file name, module name) for each import of one of module_names in layer."""
    return [
        (path.name, module_name)
        for path in (SERVER_DIRECTORY / "baytain" / layer).glob("*.py")
        for module_name in IMPORT_PATTERN.findall(path.read_text(encoding="utf-8"))
        if module_name in module_names
    ]


@pytest.mark.parametrize("layer", LAYERS[1:])
def test_layer_imports_no_earlier_layer(layer):
    assert find_imports(layer, LAYERS[: LAYERS.index(layer)]) == []


def test_serializers_do_not_import_database_session():
    assert find_imports("serializers", ["database"]) == []
