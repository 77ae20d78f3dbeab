from typing import Annotated

from pydantic import InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

# The FileStorage type of flask-openapi accepts any value.
UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]
