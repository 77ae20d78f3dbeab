"""HTTP requests to the stores. No error message holds a URL or body: both contain receipts."""

from http import HTTPStatus
from typing import TypeVar

import requests
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from baytain.adapters.receipts import StoreRequestError

# A verification makes at most three requests, and the app waits 15 seconds.
STORE_TIMEOUT_SECONDS = 4

ResponseModel = TypeVar("ResponseModel", bound=BaseModel)


class StoreModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)


def send_store_request(
    method: str,
    url: str,
    *,
    token: str | None = None,
    form: dict[str, str] | None = None,
) -> requests.Response:
    try:
        return requests.request(
            method,
            url,
            headers={"Authorization": f"Bearer {token}"} if token else {},
            data=form,
            timeout=STORE_TIMEOUT_SECONDS,
            allow_redirects=False,
        )
    except requests.RequestException as error:
        raise StoreRequestError(f"Store request failed: {type(error).__name__}") from None


def require_success(response: requests.Response) -> None:
    if response.status_code >= HTTPStatus.MULTIPLE_CHOICES:
        raise StoreRequestError(f"Store returned status {response.status_code}")


def parse_response(response: requests.Response, model: type[ResponseModel]) -> ResponseModel:
    try:
        return model.model_validate_json(response.content)
    except ValidationError as error:
        raise StoreRequestError(f"Store response is not a valid {model.__name__}") from error
