from http import HTTPStatus
from typing import Any

from flask import Response, request
from flask_cors import CORS
from flask_openapi import OpenAPI
from pydantic import BaseModel

from baytain import routes
from baytain.adapters.container import Adapters
from baytain.database import build_engine_options, commit_transaction, db
from baytain.http.authentication import authenticate_request
from baytain.http.error_handlers import handle_validation_error, register_error_handlers
from baytain.http.request_logging import finish_request_log, start_request_log
from baytain.http.security_headers import add_security_headers
from baytain.module_loading import import_submodules
from baytain.rate_limits import limiter
from baytain.realtime.server import attach_socket_server
from baytain.settings import Settings

# Upload routes raise request.max_content_length for themselves.
MAX_JSON_BODY_BYTES = 64 * 1024
# Werkzeug keeps up to 500 KB of each part in memory.
MAX_FORM_PART_COUNT = 10


class Application(OpenAPI):
    def make_response(self, rv: Any) -> Response:  # noqa: ANN401
        """Serialize a pydantic model that a view returns, alone or with a status and headers."""
        body, *status_and_headers = rv if isinstance(rv, tuple) else (rv,)
        if isinstance(body, BaseModel):
            body = Response(body.model_dump_json(), mimetype="application/json")
        return super().make_response((body, *status_and_headers) if status_and_headers else body)

    def log_exception(self, exc_info: Any) -> None:  # noqa: ANN401
        """Name the endpoint. Flask names the path, which can hold a signed token."""
        self.logger.error("Exception in %s", request.endpoint, exc_info=exc_info)


def create_app(settings: Settings, adapters: Adapters) -> Application:
    app = Application(
        "baytain",
        info={"title": "Baytain API", "version": "1.1.0"},
        doc_ui=False,
        static_folder=None,
        validate_response=True,
        validation_error_callback=handle_validation_error,
    )
    # Werkzeug would redirect a path with an empty id to a different route.
    app.url_map.merge_slashes = False
    app.extensions.update(settings=settings, adapters=adapters)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        MAX_FORM_PARTS=MAX_FORM_PART_COUNT,
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS=build_engine_options(settings.database_pool_size),
    )
    db.init_app(app)

    # after_request functions run in reverse order, so these see the outcome of the commit.
    app.before_request(start_request_log)
    app.after_request(finish_request_log)
    app.after_request(add_security_headers)
    CORS(app, origins=settings.allowed_origins, max_age=3600)

    # Authentication runs before the limiter, whose keys include the user id.
    app.before_request(authenticate_request)
    limiter.init_app(app)
    app.after_request(commit_successful_request)
    register_error_handlers(app)
    for route_module in import_submodules(routes):
        app.register_api(route_module.blueprint)

    attach_socket_server(app, settings)
    return app


def commit_successful_request(response: Response) -> Response:
    """Commit before the response is sent. Flask-SQLAlchemy rolls back otherwise, at teardown."""
    if response.status_code < HTTPStatus.BAD_REQUEST:
        commit_transaction()
    return response
