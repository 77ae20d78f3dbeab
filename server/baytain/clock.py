from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the UTC time. Queries take it as a parameter, so that tests can replace it."""
    return datetime.now(UTC)
