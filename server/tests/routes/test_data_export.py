import json
from datetime import timedelta
from io import BytesIO
from urllib.parse import urlsplit
from zipfile import ZipFile

import pytest

from baytain.clock import get_current_time
from baytain.models.interests import InterestStatus
from baytain.models.profiles import AccountStatus
from baytain.operations.export_records import MESSAGE_BATCH_SIZE
from baytain.routes.data_export import MAX_EXPORT_DOWNLOADS_PER_HOUR, MAX_EXPORT_LINKS_PER_HOUR
from baytain.signed_urls import SIGNED_URL_LIFETIME
from dev.factories.members import create_user
from dev.factories.pairs import create_block, create_conversation, create_interest, create_message
from dev.factories.photos import create_photo, create_submission, read_portrait
from tests.support.accounts import CANDIDATE_MARKER, GUARDIAN_MARKER, create_account_records
from tests.support.clients import create_token


def create_export_path(test_client, member=None, **options):
    return urlsplit(test_client.post("/me/exports", member, **options).json["url"]).path


def download_export(test_client, member, **options):
    """Return the archive's entries by name, with the JSON files parsed."""
    response = test_client.get(create_export_path(test_client, member, **options))
    with ZipFile(BytesIO(response.data)) as archive:
        return {
            name: json.loads(archive.read(name)) if name.endswith(".json") else archive.read(name)
            for name in archive.namelist()
        }


def test_export_holds_account_and_profile(test_client, female_candidate):
    entries = download_export(test_client, female_candidate)

    assert entries["account.json"]["phoneOrEmail"] == female_candidate.user.phone_or_email
    assert entries["profile.json"]["dob"] == female_candidate.dob.isoformat()


def test_each_list_holds_only_own_row(test_client):
    entries = download_export(test_client, create_account_records().candidate)

    row_counts = {name: len(rows) for name, rows in entries.items() if isinstance(rows, list)}
    # The request creates a second session.
    assert row_counts == dict.fromkeys(row_counts, 1) | {"sessions.json": 2}


def test_export_holds_own_photos_without_id_images(test_client, female_candidate, male_candidate):
    create_photo(female_candidate, "female-02")
    create_photo(male_candidate, "male-01")
    create_submission(female_candidate)

    entries = download_export(test_client, female_candidate)

    images = {name: content for name, content in entries.items() if isinstance(content, bytes)}
    assert images == {"photos/1.jpg": read_portrait("female-02")}


def test_export_holds_only_sent_messages(test_client, female_candidate, male_candidate):
    conversation = create_conversation(female_candidate, male_candidate)
    bodies = ["Salaam", "السلام عليكم", 'A "quoted"\nline']
    for body in bodies:
        create_message(conversation, female_candidate, body)
    create_message(conversation, male_candidate)

    messages = download_export(test_client, female_candidate)["messages-sent.json"]

    assert [message["body"] for message in messages] == bodies


def test_export_holds_messages_beyond_one_batch(test_client, female_candidate, male_candidate):
    conversation = create_conversation(female_candidate, male_candidate)
    for _ in range(MESSAGE_BATCH_SIZE + 1):
        create_message(conversation, female_candidate)

    messages = download_export(test_client, female_candidate)["messages-sent.json"]

    assert len(messages) == MESSAGE_BATCH_SIZE + 1


def test_export_omits_read_time_of_interest(test_client, female_candidate, male_candidate):
    create_interest(female_candidate, male_candidate, read_at=get_current_time())

    [interest] = download_export(test_client, female_candidate)["interests-sent.json"]

    assert "readAt" not in interest


def test_export_omits_blocker(test_client, female_candidate, male_candidate):
    create_interest(female_candidate, male_candidate, InterestStatus.DECLINED)
    create_block(male_candidate, female_candidate)

    assert str(male_candidate.id) not in str(download_export(test_client, female_candidate))


def test_export_omits_credentials_and_other_accounts(test_client):
    records = create_account_records()
    user, other_user = records.candidate.user, records.other_candidate.user
    hidden_values = [
        user.auth_uid,
        user.push_token,
        str(other_user.id),
        other_user.phone_or_email,
        records.guardian.phone_or_email,
        "/files/",
    ]

    content = str(download_export(test_client, records.candidate))

    assert [value for value in hidden_values if value in content] == []


def test_guardian_export_omits_candidate(test_client):
    records = create_account_records()

    content = str(download_export(test_client, records.guardian, acting_for=records.candidate))

    assert GUARDIAN_MARKER in content
    assert CANDIDATE_MARKER not in content


def test_guardian_export_holds_own_link(test_client):
    records = create_account_records()

    entries = download_export(test_client, records.guardian)

    assert [link["status"] for link in entries["guardian-links.json"]] == ["active"]


def test_download_is_uncached_attachment(test_client):
    headers = test_client.get(create_export_path(test_client, create_user())).headers

    assert headers["Content-Type"] == "application/zip"
    assert headers["Content-Disposition"] == "attachment; filename=baytain-data.zip"
    assert headers["Cache-Control"] == "private, no-store"


def test_link_expires(test_client, clock, female_candidate):
    path = create_export_path(test_client, female_candidate)
    clock.shift(SIGNED_URL_LIFETIME + timedelta(seconds=1))

    assert test_client.get(path).status_code == 404


def test_altered_link_is_not_found(test_client, female_candidate, male_candidate):
    path = create_export_path(test_client, female_candidate)

    altered_path = path.replace(female_candidate.user_id.hex, male_candidate.user_id.hex)

    assert test_client.get(altered_path).status_code == 404


@pytest.mark.parametrize(("method", "route"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
def test_link_ends_with_session(test_client, female_candidate, method, route):
    token = create_token(female_candidate)
    path = create_export_path(test_client, token=token)

    test_client.send_request(method, route, token=token)

    assert test_client.get(path).status_code == 404


def test_link_ends_with_staff_block(test_client, female_candidate):
    path = create_export_path(test_client, female_candidate)

    female_candidate.user.set_status(AccountStatus.BLOCKED)

    assert test_client.get(path).status_code == 404


def test_links_are_rate_limited(test_client, female_candidate):
    for _ in range(MAX_EXPORT_LINKS_PER_HOUR):
        create_export_path(test_client, female_candidate)

    assert test_client.post("/me/exports", female_candidate).status_code == 429


def test_downloads_are_rate_limited(test_client):
    path = create_export_path(test_client, create_user())

    statuses = [test_client.get(path).status_code for _ in range(MAX_EXPORT_DOWNLOADS_PER_HOUR + 1)]

    assert statuses == [200] * MAX_EXPORT_DOWNLOADS_PER_HOUR + [429]


def test_download_limit_is_separate_for_each_user(test_client):
    path, other_path = (create_export_path(test_client, create_user()) for _ in range(2))
    for _ in range(MAX_EXPORT_DOWNLOADS_PER_HOUR):
        test_client.get(path)

    assert test_client.get(other_path).status_code == 200
