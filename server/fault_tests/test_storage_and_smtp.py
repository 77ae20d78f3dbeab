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


@contextmanager
def limit_file_size(server):
    """Make the kernel fail the worker's writes partway through a file, as on a full disk."""
    pid = server.get_worker_pid()
    limits = resource.prlimit(pid, resource.RLIMIT_FSIZE)
    resource.prlimit(pid, resource.RLIMIT_FSIZE, (FILE_SIZE_LIMIT_BYTES, limits[1]))
    yield
    resource.prlimit(pid, resource.RLIMIT_FSIZE, limits)


@pytest.mark.parametrize(
    ("path", "files", "model"),
    [
        ("/photos", {"photo": LARGE_IMAGE}, Photo),
        ("/photos", {"photo": MEDIUM_IMAGE}, Photo),
        ("/photos", {"photo": EXPANDING_IMAGE}, Photo),
        (
            "/verification",
            {"idImage": SMALL_IMAGE, "selfie": EXPANDING_IMAGE},
            VerificationSubmission,
        ),
    ],
    ids=["while-receiving", "while-decoding", "first-stored-file", "second-stored-file"],
)
def test_full_storage_leaves_nothing_and_allows_retry(server, tmp_path, path, files, model):
    candidate = create_candidate(verification=VerificationStatus.REJECTED)
    create_photo(candidate)
    token = create_token(candidate)
    db.session.commit()
    row_count = count_rows(model)

    with limit_file_size(server):
        response = server.send_request("POST", path, token, files=files)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert count_rows(model) == row_count
    assert list((tmp_path / "storage").glob("*/*")) == []
    assert server.send_request("POST", path, token, files=files).status_code == 200


def test_unreachable_smtp_server_leaves_nothing_and_allows_retry(server, smtp_port):
    body = {"phoneOrEmail": "member@example.com"}

    response = server.send_request("POST", "/auth/request", json=body)

    assert (response.status_code, response.json()["code"]) == (503, "sign_in_code_delivery_failed")
    assert count_rows(SignInCode) == 0
    with run_smtp_inbox(smtp_port):
        assert server.send_request("POST", "/auth/request", json=body).status_code == 200
