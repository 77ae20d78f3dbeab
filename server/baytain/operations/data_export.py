"""A ZIP archive of a member's own records and photos. It is built on download and never stored."""

from contextlib import suppress
from tempfile import TemporaryFile
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import MappingResult

from baytain.context import get_adapters
from baytain.database import db
from baytain.errors.common import NotFoundError
from baytain.models.accounts import AuthSession, User
from baytain.models.profiles import AccountStatus, Profile
from baytain.operations.export_records import build_export_statements, get_export_parameters
from baytain.policies.actors import Actor
from baytain.schemas.data_export import ExportedAccount
from baytain.serializers.own_profile import serialize_own_profile
from baytain.signed_urls import UrlClaims, create_signed_url


def create_export_url(auth_session: AuthSession) -> str:
    """Return a URL that also stops working when auth_session is revoked."""
    return create_signed_url("exports", UrlClaims(auth_session.id, auth_session.user_id))


def get_export_owner(claims: UrlClaims) -> User:
    auth_session = db.session.get(AuthSession, claims.resource_id)
    if auth_session is None or auth_session.user.status is not AccountStatus.ACTIVE:
        raise NotFoundError
    return auth_session.user


def build_export_archive(user: User) -> IO[bytes]:
    """Return the archive in an unnamed temporary file, which the caller must close."""
    file = TemporaryFile()  # noqa: SIM115
    with ZipFile(file, "w", ZIP_DEFLATED) as archive:
        account = ExportedAccount.model_validate(user)
        archive.writestr("account.json", account.model_dump_json(indent=2))
        if user.profile is not None:
            _write_profile(archive, user.profile)
        _write_records(archive, user)
    file.seek(0)
    return file


def _write_profile(archive: ZipFile, profile: Profile) -> None:
    own_profile = serialize_own_profile(Actor(profile.user, profile))
    archive.writestr("profile.json", own_profile.model_dump_json(indent=2, exclude={"photos"}))
    for photo in profile.photos:
        path = get_adapters().file_storage.get_path(photo.storage_key)
        # A concurrent request can remove the photo after it is listed.
        with suppress(FileNotFoundError):
            archive.write(path, f"photos/{photo.order + 1}.jpg", ZIP_STORED)


def _write_records(archive: ZipFile, user: User) -> None:
    statements = build_export_statements(user.role, has_profile=user.profile is not None)
    parameters = get_export_parameters(user)
    for name, statement in statements.items():
        rows = db.session.connection().execute(statement, parameters).mappings()
        with archive.open(f"{name}.json", "w") as entry:
            _write_json_array(entry, rows)


def _write_json_array(entry: IO[bytes], rows: MappingResult) -> None:
    entry.write(b"[")
    for index, row in enumerate(rows):
        entry.write(b",\n" if index else b"\n")
        entry.write(to_json({to_camel(name): value for name, value in row.items()}, indent=2))
    entry.write(b"\n]\n")
