"""Writes openapi.json: the routes, the Socket.IO payloads and the error codes."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, TypeVar

from pydantic.json_schema import JsonSchemaMode, models_json_schema

from baytain import errors, schemas
from baytain.app import Application, create_app
from baytain.errors.common import ApiError
from baytain.http.authentication import AccessLevel, get_access_level
from baytain.module_loading import import_submodules
from baytain.schemas.common import ClientEvent, ServerEvent
from dev.configuration import create_dev_settings, create_fake_adapters
from dev.database import SERVER_DIRECTORY, get_database_url
from dev.fakes.message_sender import FakeMessageSender

JsonObject = dict[str, Any]
BaseType = TypeVar("BaseType")
EventType = TypeVar("EventType", ServerEvent, ClientEvent)


def build_openapi_document(app: Application) -> JsonObject:
    import_submodules(errors)
    import_submodules(schemas)
    document: JsonObject = app.api_doc
    document["components"]["schemas"] |= {
        **_build_event_schemas(ClientEvent, "validation"),
        **_build_event_schemas(ServerEvent, "serialization"),
        "ErrorCode": _build_error_code_schema(),
    }
    document["components"]["securitySchemes"] = {"session": {"type": "http", "scheme": "bearer"}}
    with app.app_context():
        for path_item in document["paths"].values():
            for operation in path_item.values():
                is_public = get_access_level(operation["operationId"]) is AccessLevel.PUBLIC
                operation["security"] = [] if is_public else [{"session": []}]
    return document


def _build_event_schemas(base_class: type[EventType], mode: JsonSchemaMode) -> JsonObject:
    """Return each event's schema, and one schema that maps event names to them."""
    event_types = [
        event_type
        for event_type in _list_subclasses(base_class)
        if "event_name" in vars(event_type)
    ]
    references, definitions = models_json_schema(
        [(event_type, mode) for event_type in event_types],
        ref_template="#/components/schemas/{model}",
    )
    payloads = {event_type.event_name: references[event_type, mode] for event_type in event_types}
    payload_map = {"type": "object", "properties": payloads, "required": sorted(payloads)}
    return {**definitions.get("$defs", {}), f"{base_class.__name__}Payloads": payload_map}


def _build_error_code_schema() -> JsonObject:
    error_classes = sorted(_list_subclasses(ApiError), key=lambda error_class: error_class.code)
    return {
        "type": "string",
        "enum": [error_class.code for error_class in error_classes],
        "x-message-templates": {
            error_class.code: error_class.message_template for error_class in error_classes
        },
    }


def _list_subclasses(base_class: type[BaseType]) -> list[type[BaseType]]:
    return [
        descendant
        for subclass in base_class.__subclasses__()
        for descendant in (subclass, *_list_subclasses(subclass))
    ]


def main() -> None:
    with TemporaryDirectory() as storage_directory:
        settings = create_dev_settings(get_database_url(), Path(storage_directory))
        app = create_app(settings, create_fake_adapters(settings, FakeMessageSender()))
    content = json.dumps(build_openapi_document(app), ensure_ascii=False, indent=2, sort_keys=True)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{content}\n", encoding="utf-8")


if __name__ == "__main__":
    main()
