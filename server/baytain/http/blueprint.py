from flask_openapi import APIBlueprint

from baytain.schemas.common import ErrorResponse


def create_blueprint(name: str) -> APIBlueprint:
    return APIBlueprint(
        name,
        __name__,
        abp_tags=[{"name": name}],
        abp_responses={422: ErrorResponse, "default": ErrorResponse},
        operation_id_callback=_get_operation_id,
    )


def _get_operation_id(*, bp_name: str, name: str, path: str, method: str) -> str:
    """Use Flask's endpoint name as the OpenAPI operationId."""
    return f"{bp_name}.{name}"
