"""The scheduled job that deletes the files left by a crash or a failed file deletion."""

from datetime import datetime, timedelta
from itertools import islice

from sqlalchemy import select, text, union_all

from baytain.clock import get_current_time
from baytain.context import get_adapters
from baytain.database import commit_transaction, db
from baytain.models.photos import Photo
from baytain.models.verification import VerificationSubmission
from baytain.operations.due_rows import BATCH_SIZE
from baytain.operations.stored_files import delete_files_after_commit

# Covers the clock skew between this process, PostgreSQL and the file system.
GRACE_PERIOD = timedelta(hours=1)

STORAGE_KEY_COLUMNS = (
    Photo.storage_key,
    Photo.card_storage_key,
    VerificationSubmission.id_image_key,
    VerificationSubmission.selfie_key,
)

OLDEST_TRANSACTION_STATEMENT = text(
    "SELECT min(xact_start) FROM pg_stat_activity WHERE datname = current_database() "
    "AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
)


def delete_orphaned_files() -> None:
    storage_keys = get_adapters().file_storage.iterate_storage_keys(_get_cutoff())
    while batch := set(islice(storage_keys, BATCH_SIZE)):
        references = [select(column).where(column.in_(batch)) for column in STORAGE_KEY_COLUMNS]
        orphaned_keys = batch.difference(db.session.scalars(union_all(*references)))
        delete_files_after_commit(list(orphaned_keys))
        commit_transaction()


def _get_cutoff() -> datetime:
    """A file is written inside its transaction, so an older file's transaction has ended."""
    oldest_start: datetime | None = db.session.scalar(OLDEST_TRANSACTION_STATEMENT)
    return (oldest_start or get_current_time()) - GRACE_PERIOD
