import resource
from contextlib import contextmanager

import pytest
from PIL import Image

from baytain.database import db
from baytain.models.photos import Photo
from baytain.models.sign_in_codes import SignInCode
from baytain.models.verification import VerificationStatus, VerificationSubmission
from dev.factories.members import create_candidate
from dev.factories.photos import create_photo
from tests.support.clients import create_token
from tests.support.images import encode_image
from tests.support.queries import count_rows
from tests.support.smtp_inbox import run_smtp_inbox

FILE_SIZE_LIMIT_BYTES = 10_000

SMALL_IMAGE = encode_image()
# Within the limit as uploaded, and above it as stored.
EXPANDING_IMAGE = encode_image(Image.effect_noise((200, 200), 64).convert("1"), "PNG")
# Pillow writes the first to a temporary file, and Werkzeug the second, which exceeds 500 KB.
MEDIUM_IMAGE = encode_image(Image.effect_noise((400, 400), 64))
LARGE_IMAGE = encode_image(Image.effect_noise((1600, 1600), 64))

# Each key names the step at which the upload fails.
UPLOADS = {
    "while-receiving": ("/photos", {"photo": LARGE_IMAGE}),
    "while-decoding": ("/photos", {"photo": MEDIUM_IMAGE}),
    "first-stored-file": ("/photos", {"photo": EXPANDING_IMAGE}),
    "second-stored-file": ("/verification", {"idImage": SMALL_IMAGE, "selfie": EXPANDING_IMAGE}),
}
MODEL_BY_PATH = {"/photos": Photo, "/verification": VerificationSubmission}


@contextmanager
def limit_file_size(server):
    """Make the kernel fail the worker's writes partway through a file, as on a full disk."""
    pid = server.get_worker_pid()
    limits = resource.prlimit(pid, resource.RLIMIT_FSIZE)
    resource.prlimit(pid, resource.RLIMIT_FSIZE, (FILE_SIZE_LIMIT_BYTES, limits[1]))
    yield
    resource.prlimit(pid, resource.RLIMIT_FSIZE, limits)


def request_code(server, email_address):
    return server.send_request("POST", "/auth/request", json={"phoneOrEmail": email_address})


@pytest.fixture
def token():
    candidate = create_candidate(verification=VerificationStatus.REJECTED)
    create_photo(candidate)
    token = create_token(candidate)
    db.session.commit()
    return token


@pytest.mark.parametrize(("path", "files"), UPLOADS.values(), ids=UPLOADS)
def test_full_storage_leaves_no_row_or_file(server, tmp_path, token, path, files):
    model = MODEL_BY_PATH[path]
    row_count = count_rows(model)

    with limit_file_size(server):
        response = server.send_request("POST", path, token, files=files)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert count_rows(model) == row_count
    assert list((tmp_path / "storage").glob("*/*")) == []


@pytest.mark.parametrize(("path", "files"), UPLOADS.values(), ids=UPLOADS)
def test_upload_succeeds_after_storage_recovers(server, token, path, files):
    with limit_file_size(server):
        server.send_request("POST", path, token, files=files)

    assert server.send_request("POST", path, token, files=files).status_code == 200


def test_unreachable_smtp_server_leaves_no_code(server):
    row_count = count_rows(SignInCode)

    response = request_code(server, "unreachable@example.com")

    assert (response.status_code, response.json()["code"]) == (503, "sign_in_code_delivery_failed")
    assert count_rows(SignInCode) == row_count


def test_code_request_succeeds_after_smtp_server_recovers(server, smtp_port):
    request_code(server, "recovered@example.com")

    with run_smtp_inbox(smtp_port):
        assert request_code(server, "recovered@example.com").status_code == 200
