import re

import pytest

from dev.database import SERVER_DIRECTORY

# Each layer may import only the layers after it.
LAYERS = ["routes", "operations", "policies", "models"]
IMPORT_PATTERN = re.compile(r"(?:from|import) baytain(?:\.| import )(\w+)")


@pytest.mark.parametrize("layer", LAYERS[1:])
def test_layer_imports_no_earlier_layer(layer):
    earlier_layers = LAYERS[: LAYERS.index(layer)]

    violations = [
        (path.name, package_name)
        for path in (SERVER_DIRECTORY / "baytain" / layer).glob("*.py")
        for package_name in IMPORT_PATTERN.findall(path.read_text(encoding="utf-8"))
        if package_name in earlier_layers
    ]

    assert violations == []
